import { spawn, type ChildProcess, type StdioOptions } from 'node:child_process';
import { join } from 'node:path';

/** Runs Expo's command line in the project's root. It needs neither an account nor the internet. */
export function runExpo(
  args: string[],
  stdio: StdioOptions,
  env: Record<string, string> = {},
): ChildProcess {
  // Without a terminal nobody can open the DevTools, so Expo needn't download them.
  const headless =
    process.stdout.isTTY && stdio === 'inherit' ? {} : { EXPO_UNSTABLE_HEADLESS: '1' };
  return spawn(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd: join(__dirname, '..'),
    stdio,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...headless, ...env },
  });
}
