import { once } from 'node:events';
import type { Server } from 'node:net';
import type { Position } from '../../../domain/records/circuit';

export interface StandInFile {
  name: string;
  /** ISO 8601. */
  date: string;
  bytes: Uint8Array;
  /** Only a MyChron lists where a run was recorded. */
  position?: Position;
}

export interface StandInOptions {
  files: StandInFile[];
  serial?: string;
  /** Loopback, unless given. */
  host?: string;
  /** A free one, unless given. */
  port?: number;
}

/** A download gets as far as `atByte`. Then the logger closes the connection, or goes silent. */
interface Fault {
  kind: 'drop' | 'stall';
  atByte: number;
}

/** Assign to these while the logger runs. */
export interface StandInControls {
  files: StandInFile[];
  /** Holds for every download until it is set back to null. */
  fault: Fault | null;
}

export interface StandInLogger<Controls = StandInControls> {
  /** As the wizard takes it: `host:port`. */
  address: string;
  serial: string;
  controls: Controls;
  stop(): Promise<void>;
}

/** Resolves with the port that the server got. */
export async function listen(server: Server, host: string, port: number): Promise<number> {
  await once(server.listen(port, host), 'listening');
  const address = server.address();
  if (address === null || typeof address === 'string') throw new Error('The server has no port');
  return address.port;
}
