import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const MAIN = join(__dirname, '../../server/src/main.ts');

export const TOKEN_SECRET = 'a secret that only tests and benchmarks use';

export interface ServerProcess {
  url: string;
  pid: number | undefined;
  /** All that the server has printed. */
  output: () => string;
  /** Returns the exit code. */
  stop: () => Promise<number>;
}

/** Starts the production entry on a free loopback port. Rejects with its output if it exits. */
export async function startServerProcess(
  settings: Record<string, string | undefined>,
): Promise<ServerProcess> {
  const filesDir = mkdtempSync(join(tmpdir(), 'kerbline-files-'));
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN], {
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      LOG_LEVEL: 'info',
      TOKEN_SECRET,
      FILES_DIR: filesDir,
      SMTP_URL: 'smtp://mail.invalid',
      MAIL_FROM: 'Kerbline <kerbline@example.com>',
      ...settings,
    },
  });
  const exited = once(child, 'close').then(([code]) => {
    rmSync(filesDir, { recursive: true });
    return code;
  });

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stderr.on('data', (chunk) => (output += chunk));
    child.stdout.on('data', (chunk) => {
      output += chunk;
      const listening = /listening at (http:[^"]+)"/.exec(chunk);
      if (listening) resolve(listening[1]);
    });
    exited.then((code) => reject(new Error(`Exit code ${code}. ${output.trim()}`)));
  });

  return {
    url,
    pid: child.pid,
    output: () => output,
    stop() {
      child.kill();
      return exited;
    },
  };
}
