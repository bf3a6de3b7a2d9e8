import type { Position } from '../../../domain/records/circuit';
import type { LoggerKind } from '../../../domain/records/logger';

interface LoggerInfo {
  serial: string;
  /** Null when the logger doesn't report it. */
  firmware: string | null;
}

export interface LoggerFile {
  name: string;
  /** ISO 8601. */
  date: string;
  size: number;
  /** Where it was recorded, for loggers that say so in their list. */
  position: Position | null;
}

export interface Download {
  file: LoggerFile;
  /** How many bytes the phone already has. */
  fromByte: number;
  /** Called in order. An `offset` of 0 on a resumed download means that it has started over. */
  onChunk: (bytes: Uint8Array, offset: number) => Promise<void>;
}

/** A call that can't reach the logger, or stalls, rejects with a `logger` failure. */
export interface LoggerClient {
  probe(): Promise<LoggerInfo>;
  listFiles(): Promise<LoggerFile[]>;
  download(download: Download): Promise<void>;
}

export interface LoggerAccess {
  /** The address that the wizard starts with, for each kind. */
  defaultAddresses: Record<LoggerKind, string>;
  clientFor(logger: { kind: LoggerKind; address: string }): LoggerClient;
}
