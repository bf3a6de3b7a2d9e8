import { createSocket } from 'node:dgram';
import { createConnection } from 'node:net';
import type { Sockets } from '../../../src/services/loggers/sockets';

export const nodeSockets: Sockets = {
  openTcp(endpoint, listener) {
    const socket = createConnection(endpoint, listener.onOpen);
    socket.on('data', listener.onData).on('error', listener.onEnd).on('close', listener.onEnd);
    return {
      send: (bytes) => socket.write(bytes),
      close: () => (socket.connecting ? socket.destroy() : socket.destroySoon()),
    };
  },

  openUdp({ host, port }, listener) {
    const socket = createSocket('udp4');
    socket.on('connect', listener.onOpen).on('message', listener.onData);
    socket.on('error', listener.onEnd).on('close', listener.onEnd);
    socket.connect(port, host);
    return {
      send: (bytes) => socket.send(bytes),
      close: () => socket.close(),
    };
  },
};
