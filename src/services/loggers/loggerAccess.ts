import type { Services } from '../services';
import { httpLoggerClient } from './httpLoggerClient';
import type { LoggerAccess, LoggerClient } from './loggerClient';
import { myChronClient } from './myChron/myChronClient';
import type { Sockets } from './sockets';

interface LoggerTransports {
  fetch: Services['fetch'];
  sockets: Sockets;
  defaultAddresses: LoggerAccess['defaultAddresses'];
}

export function loggerAccess({ fetch, sockets, defaultAddresses }: LoggerTransports): LoggerAccess {
  // A MyChron's calls take turns, which holds only if everyone uses the same client.
  const myChrons = new Map<string, LoggerClient>();

  return {
    defaultAddresses,
    clientFor({ kind, address }) {
      if (kind === 'http') return httpLoggerClient(address, fetch);
      const client = myChrons.get(address) ?? myChronClient(address, sockets);
      myChrons.set(address, client);
      return client;
    },
  };
}
