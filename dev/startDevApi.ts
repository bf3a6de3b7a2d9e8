import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import { API_HEADER } from '../domain/apiHeader';
import { startServer, type RunningServer } from '../server/src/startServer';

interface DevApiOptions {
  databaseUrl: string;
  port: number;
  filesDir: string;
  smtpUrl: string;
  /** By default every interface, so that a phone on the same network reaches it. */
  host?: string;
}

/** The real server, plus the CORS headers that the browser preview needs and a phone doesn't. */
export function startDevApi(options: DevApiOptions): Promise<RunningServer> {
  return startServer(
    {
      DATABASE_URL: options.databaseUrl,
      PORT: options.port,
      FILES_DIR: options.filesDir,
      SMTP_URL: options.smtpUrl,
      HOST: options.host ?? '0.0.0.0',
      // A new secret signs nobody out: phones refresh their access tokens.
      TOKEN_SECRET: randomUUID(),
      MAIL_FROM: 'Kerbline <kerbline@example.com>',
      TRUSTED_PROXIES: '',
      LOG_LEVEL: 'warn',
    },
    (app) =>
      app.register(cors, {
        methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
        exposedHeaders: [API_HEADER],
      }),
  );
}
