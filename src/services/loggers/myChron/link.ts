import { createLock } from '../../../lib/concurrency';
import type { Sockets } from '../sockets';
import { withChannel, type Channel } from './channel';
import { converse, type Transfer } from './conversation';
import { KEEPALIVE } from './messages';

const TCP_PORT = 2000;
const UDP_PORT = 36002;

/** The logger may drop its client after about a second without a keepalive. */
const KEEPALIVE_EVERY_MS = 800;

type Work<Result> = (channel: Channel) => Promise<Result>;

interface MyChronLink {
  /** The logger's answer to a keepalive. */
  identify(): Promise<Uint8Array>;
  /** Runs a command on a connection of its own. */
  run<Result>(
    command: Uint8Array,
    take: (transfer: Transfer | null) => Promise<Result>,
  ): Promise<Result>;
}

/** A port in the address replaces both of the usual ones. */
export function myChronLink(
  address: string,
  sockets: Sockets,
  silenceLimitMs: number,
): MyChronLink {
  const [host, port] = address.split(':');
  const udp = { host, port: port ? Number(port) : UDP_PORT };
  const tcp = { host, port: port ? Number(port) : TCP_PORT };
  // The logger serves one TCP client at a time.
  const withLock = createLock();

  function keepingAlive<Result>(work: Work<Result>): Promise<Result> {
    return withChannel(
      (listener) => sockets.openUdp(udp, listener),
      silenceLimitMs,
      (channel) => {
        channel.send(KEEPALIVE);
        const timer = setInterval(() => channel.send(KEEPALIVE), KEEPALIVE_EVERY_MS);
        return work(channel).finally(() => clearInterval(timer));
      },
    );
  }

  function connected<Result>(work: Work<Result>): Promise<Result> {
    return keepingAlive(() =>
      withChannel((listener) => sockets.openTcp(tcp, listener), silenceLimitMs, work),
    );
  }

  return {
    identify: () => keepingAlive((channel) => channel.receive()),
    run: (command, take) =>
      withLock(() => connected((channel) => converse(channel, command, take))),
  };
}
