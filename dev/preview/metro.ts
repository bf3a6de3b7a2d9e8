import { once } from 'node:events';
import { createServer } from 'node:net';
import { setTimeout as wait } from 'node:timers/promises';
import { runExpo } from '../expo';
import { listen } from '../standIns/loggers/standInLogger';

interface Metro {
  url: string;
  stop(): Promise<unknown>;
}

async function freePort(): Promise<number> {
  const server = createServer();
  const port = await listen(server, '127.0.0.1', 0);
  await once(server.close(), 'close');
  return port;
}

function answers(url: string): Promise<boolean> {
  return fetch(`${url}/status`).then(
    ({ ok }) => ok,
    () => false,
  );
}

/** Serves the dev entry. With `PREVIEW_URL` set, it uses the one that already runs there. */
export async function startMetro(): Promise<Metro> {
  if (process.env.PREVIEW_URL) return { url: process.env.PREVIEW_URL, stop: async () => undefined };

  const port = await freePort();
  const url = `http://localhost:${port}`;
  const expo = runExpo(['start', 'dev', '--localhost', '--port', `${port}`], 'ignore', {
    CI: '1',
    NODE_ENV: 'development',
  });
  const exited = once(expo, 'exit');
  while (!(await answers(url))) {
    if (expo.exitCode !== null) throw new Error('Expo didn’t start. `npm run dev` shows why.');
    await wait(250);
  }

  return {
    url,
    stop() {
      expo.kill();
      return exited;
    },
  };
}
