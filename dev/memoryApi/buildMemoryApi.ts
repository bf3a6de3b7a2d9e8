import { randomUUID } from 'node:crypto';
import type { FastifyInstance } from 'fastify';
import { api } from '../../server/src/api';
import type { Dependencies } from '../../server/src/dependencies';
import { createApp } from '../../server/src/http/createApp';
import type { Mail } from '../../server/src/mail/mailer';
import { cheapHasher } from '../../test/fakeAuth';
import { fakeFileStore } from '../../test/fakeFileStore';
import { memoryDatabase } from './memoryDatabase';

export interface MemoryApi {
  url: string;
  sentMail: Mail[];
  close: () => Promise<void>;
}

/** The server's own routes over in-memory stores. `replacements` take the place of any of them. */
export function buildMemoryApi(replacements: Partial<Dependencies> = {}): {
  app: FastifyInstance;
  sentMail: Mail[];
} {
  const sentMail: Mail[] = [];
  const app = createApp({ trustedProxies: 'loopback' });
  app.register(api, {
    database: memoryDatabase(),
    files: fakeFileStore(),
    mailer: {
      async send(mail: Mail) {
        sentMail.push(mail);
      },
    },
    passwords: cheapHasher,
    tokenSecret: randomUUID(),
    ...replacements,
    now: replacements.now ?? (() => new Date()),
  });
  return { app, sentMail };
}
