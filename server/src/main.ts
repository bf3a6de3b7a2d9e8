import { rootCauseOf } from './rootCause';
import { readSettings } from './settings';
import { startServer } from './startServer';

async function main(): Promise<void> {
  const server = await startServer(readSettings(process.env));
  await new Promise((resolve) => {
    process.once('SIGINT', resolve);
    process.once('SIGTERM', resolve);
  });
  await server.close();
}

main().catch((error) => {
  console.error(`The server stopped: ${rootCauseOf(error).message}`);
  process.exitCode = 1;
});
