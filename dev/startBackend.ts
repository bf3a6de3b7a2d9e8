import type { LoggerKind } from '../domain/records/logger';
import type { Ports } from './ports';
import { sampleFiles } from './sampleFiles';
import { filesInFolder } from './standIns/loggers/filesInFolder';
import { startHttpLogger } from './standIns/loggers/httpLogger';
import { startMyChron } from './standIns/loggers/myChron';
import { asMyChronFiles } from './standIns/loggers/myChronFiles';
import { startMailCatcher } from './standIns/mailCatcher';
import { startDevApi } from './startDevApi';

interface BackendOptions {
  databaseUrl: string;
  filesDir: string;
  host: string;
  ports: Ports;
  /** A folder for the stand-in loggers to serve, in place of the two simulated runs. */
  recordingsDir?: string;
}

export interface Backend {
  apiUrl: string;
  inboxUrl: string;
  loggerAddresses: Record<LoggerKind, string>;
  stop(): Promise<void>;
}

/** All that the app talks to: the real server, a mail catcher and a stand-in of each logger. */
export async function startBackend({
  databaseUrl,
  filesDir,
  host,
  ports,
  recordingsDir,
}: BackendOptions): Promise<Backend> {
  const files = recordingsDir ? await filesInFolder(recordingsDir) : sampleFiles(new Date());
  const mail = await startMailCatcher(ports);
  const api = await startDevApi({
    databaseUrl,
    filesDir,
    host,
    port: ports.api,
    smtpUrl: mail.smtpUrl,
  });
  const httpLogger = await startHttpLogger({ files, host, port: ports.httpLogger });
  const myChron = await startMyChron({ files: asMyChronFiles(files), host, port: ports.myChron });

  return {
    apiUrl: `http://127.0.0.1:${api.port}`,
    inboxUrl: mail.inboxUrl,
    loggerAddresses: { http: httpLogger.address, mychron: myChron.address },
    async stop() {
      await Promise.all([api.close(), httpLogger.stop(), myChron.stop()]);
      mail.stop();
    },
  };
}
