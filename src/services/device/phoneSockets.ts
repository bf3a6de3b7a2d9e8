import { SILENCE_LIMIT_MS } from '../loggers/awaitLogger';
import type { Endpoint, Socket, SocketListener, Sockets } from '../loggers/sockets';
import { loadTcp, loadUdp } from './networkLibraries';

function openTcp({ host, port }: Endpoint, listener: SocketListener): Socket {
  // Its `interface` option is left out: that binds the whole app to Wi-Fi and never lets go.
  const options = { host, port, connectTimeout: SILENCE_LIMIT_MS };
  const socket = loadTcp().createConnection(options, listener.onOpen);
  let hasEnded = false;
  let lastWrite: Promise<unknown> = Promise.resolve();

  function end(cause?: unknown): void {
    hasEnded = true;
    listener.onEnd(cause);
  }

  socket.on('error', end).on('end', end).on('close', end);
  socket.on('data', (data) => {
    if (typeof data !== 'string') listener.onData(data);
  });

  return {
    send(bytes) {
      // On Android, writing to a socket that has ended throws in native code and stops the app.
      if (!hasEnded) lastWrite = new Promise((resolve) => socket.write(bytes, undefined, resolve));
    },
    close() {
      hasEnded = true;
      // Android's `end` doesn't wait for writes.
      void lastWrite.then(() => socket.destroy());
    },
  };
}

function openUdp({ host, port }: Endpoint, listener: SocketListener): Socket {
  const socket = loadUdp().createSocket({ type: 'udp4' });
  socket.on('listening', listener.onOpen);
  socket.on('message', listener.onData);
  socket.on('error', listener.onEnd);
  socket.bind(0);

  return {
    send: (bytes) => socket.send(bytes, 0, bytes.length, port, host),
    close: () => socket.close(listener.onEnd),
  };
}

export const phoneSockets: Sockets = { openTcp, openUdp };
