import { access, constants, mkdir } from 'node:fs/promises';
import type { FastifyInstance } from 'fastify';
import { argon2Hasher } from './accounts/passwordHasher';
import { api } from './api';
import { migrateDatabase } from './database/migrateDatabase';
import { postgresDatabase } from './database/postgresDatabase';
import type { Dependencies } from './dependencies';
import { folderFileStore } from './files/folderFileStore';
import { createApp } from './http/createApp';
import { smtpMailer } from './mail/smtpMailer';
import type { Settings } from './settings';
import { sweep } from './sweep';

const SWEEP_INTERVAL_MS = 60 * 60_000;

export interface RunningServer {
  port: number;
  close: () => Promise<void>;
}

/** `extend` may add Fastify plugins, which then run before the routes. */
export async function startServer(
  settings: Settings,
  extend?: (app: FastifyInstance) => void,
): Promise<RunningServer> {
  await mkdir(settings.FILES_DIR, { recursive: true });
  await access(settings.FILES_DIR, constants.W_OK);
  await migrateDatabase(settings.DATABASE_URL);

  const app = createApp({ trustedProxies: settings.TRUSTED_PROXIES, logLevel: settings.LOG_LEVEL });
  const database = postgresDatabase(settings.DATABASE_URL, (err) =>
    app.log.warn({ err }, 'A database connection was lost'),
  );
  const dependencies: Dependencies = {
    database,
    files: folderFileStore(settings.FILES_DIR),
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    passwords: argon2Hasher,
    tokenSecret: settings.TOKEN_SECRET,
    now: () => new Date(),
  };

  extend?.(app);
  app.register(api, dependencies);
  const url = await app.listen({ host: settings.HOST, port: settings.PORT });
  const sweeper = setInterval(
    () => sweep(dependencies).catch((err) => app.log.error({ err }, 'The sweep failed')),
    SWEEP_INTERVAL_MS,
  );

  return {
    port: settings.PORT || Number(new URL(url).port),
    async close() {
      clearInterval(sweeper);
      await app.close();
      await database.close();
    },
  };
}
