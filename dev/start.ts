import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { ROLES } from '../domain/roles';
import { ensureDatabase } from './database';
import { DEMO_PASSWORD, demoLogin } from './demo/logins';
import { seedDemoTeam } from './demo/seedDemoTeam';
import { runExpo } from './expo';
import { DEV_PORTS } from './ports';
import { startBackend } from './startBackend';

function networkAddress(): string {
  const interfaces = Object.values(networkInterfaces()).flat();
  return (
    interfaces.find((each) => each?.family === 'IPv4' && !each.internal)?.address ?? 'localhost'
  );
}

function printAddressesAndLogins(inboxUrl: string): void {
  const host = networkAddress();
  console.log(`
Kerbline is running.

  Browser preview   http://localhost:${DEV_PORTS.expo}
  Development build http://${host}:${DEV_PORTS.expo}
  API               http://localhost:${DEV_PORTS.api}
  HTTP logger       localhost:${DEV_PORTS.httpLogger}
  MyChron           localhost:${DEV_PORTS.myChron} (phones only)
  Caught mail       ${inboxUrl}

A phone on this network finds the API and the loggers at ${host} by itself.

Sign in with the password ${DEMO_PASSWORD} as:
${ROLES.map((role) => `  ${demoLogin(role).email}`).join('\n')}
`);
}

async function start(): Promise<void> {
  const backend = await startBackend({
    databaseUrl: await ensureDatabase('kerbline_dev'),
    filesDir: join(__dirname, '.data', 'files'),
    host: '0.0.0.0',
    ports: DEV_PORTS,
    recordingsDir: process.env.RECORDINGS_DIR,
  });
  await seedDemoTeam(backend.apiUrl);
  printAddressesAndLogins(backend.inboxUrl);

  const expo = runExpo(
    ['start', 'dev', '--dev-client', '--scheme', 'kerbline', '--port', `${DEV_PORTS.expo}`],
    'inherit',
  );
  expo.on('exit', (status) => process.exit(status ?? 0));
  process.on('SIGTERM', () => expo.kill());
}

start().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
