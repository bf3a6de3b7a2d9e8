import type { Dependencies } from '../../server/src/dependencies';
import { buildMemoryApi, type MemoryApi } from './buildMemoryApi';

/** Serves the in-memory API on a free loopback port. */
export async function startMemoryApi(replacements?: Partial<Dependencies>): Promise<MemoryApi> {
  const { app, sentMail } = buildMemoryApi(replacements);
  // A request that a test leaves under way would hold the server open.
  app.addHook('preClose', async () => app.server.closeAllConnections());

  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, sentMail, close: () => app.close() };
}
