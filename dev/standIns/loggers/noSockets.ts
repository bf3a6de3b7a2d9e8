import { Failure } from '../../../src/lib/errors';
import type { Sockets } from '../../../src/services/loggers/sockets';

function refuse(): never {
  throw new Failure('logger', 'A browser can’t reach a MyChron. Open the app on a phone.');
}

/** For the browser preview, which has neither TCP nor UDP. */
export const noSockets: Sockets = { openTcp: refuse, openUdp: refuse };
