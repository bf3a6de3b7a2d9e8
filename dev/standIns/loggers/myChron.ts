import { createSocket } from 'node:dgram';
import { once } from 'node:events';
import { createServer, type Socket } from 'node:net';
import {
  serveConnection,
  type MyChronControls,
  type MyChronLog,
  type MyChronState,
} from './myChronConnection';
import { listen, type StandInLogger, type StandInOptions } from './standInLogger';

export interface StandInMyChron extends StandInLogger<MyChronControls> {
  log: MyChronLog;
}

/**
 * A MyChron with its TCP and UDP services on one port. Its serial is a number, and its files'
 * names are short and end `.xrz`: `asMyChronFiles` makes them so.
 */
export async function startMyChron({
  files,
  serial = '6104233',
  host = '127.0.0.1',
  port: wantedPort = 0,
}: StandInOptions): Promise<StandInMyChron> {
  const state: MyChronState = {
    controls: { files, fault: null, onResume: 'continue' },
    log: { operations: [], keepaliveCount: 0 },
    client: null,
  };

  const connections = new Set<Socket>();
  const tcp = createServer({ noDelay: true }, (socket) => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
    socket.on('error', () => socket.destroy());
    serveConnection(socket, state);
  });
  const port = await listen(tcp, host, wantedPort);

  const udp = createSocket('udp4', (message, sender) => {
    if (message.toString() !== 'aim-ka') return;
    state.log.keepaliveCount += 1;
    udp.send(identity(serial), sender.port, sender.address);
  });
  await once(udp.bind(port, host), 'listening');

  return {
    address: `${host}:${port}`,
    serial,
    controls: state.controls,
    log: state.log,
    async stop() {
      if (!tcp.listening) return;
      for (const socket of connections) socket.destroy();
      await Promise.all([once(tcp.close(), 'close'), once(udp.close(), 'close')]);
    },
  };
}

function identity(serial: string): Buffer {
  const reply = Buffer.alloc(236);
  reply.writeUInt32LE(reply.length);
  reply.write('idn', 84);
  reply.writeUInt32LE(Number(serial), 96);
  return reply;
}
