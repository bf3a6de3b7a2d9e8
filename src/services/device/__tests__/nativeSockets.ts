import { DeviceEventEmitter } from 'react-native';
import { nodeSockets } from '../../../../dev/standIns/loggers/nodeSockets';

// The native halves of the two socket libraries, on Node's sockets. Their JavaScript runs as it is.

const emit = (name, event) => DeviceEventEmitter.emit(name, event);
const tcpSockets = new Map();
const udpSockets = new Map();

export const TcpSockets = {
  addListener() {},
  removeListeners() {},
  connect(id, host, port) {
    const listener = {
      onOpen: () => emit('connect', { id, connection: {} }),
      onData: (bytes) => emit('data', { id, data: bytes.toString('base64') }),
      onEnd: () => emit('close', { id }),
    };
    tcpSockets.set(id, nodeSockets.openTcp({ host, port }, listener));
  },
  write(id, base64, msgId) {
    tcpSockets.get(id).send(Buffer.from(base64, 'base64'));
    queueMicrotask(() => emit('written', { id, msgId }));
  },
  destroy: (id) => tcpSockets.get(id).close(),
};

export const UdpSockets = {
  createSocket: (id) => udpSockets.set(id, []),
  bind: (id, port, address, options, done) => queueMicrotask(() => done(null, { address, port })),
  send(id, base64, port, host) {
    const listener = {
      onOpen: () => socket.send(Buffer.from(base64, 'base64')),
      onData: (bytes) => emit(`udp-${id}-data`, { data: bytes.toString('base64') }),
      onEnd() {},
    };
    const socket = nodeSockets.openUdp({ host, port }, listener);
    udpSockets.get(id).push(socket);
  },
  close(id, done) {
    for (const socket of udpSockets.get(id)) socket.close();
    queueMicrotask(done);
  },
};
