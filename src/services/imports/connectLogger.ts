import type { Logger } from '../../../domain/records/logger';
import { Failure } from '../../lib/errors';
import type { LoggerClient, LoggerFile } from '../loggers/loggerClient';
import type { Records } from '../records/records';

interface Connection {
  firmware: string | null;
  files: LoggerFile[];
}

export function savedLogger(records: Records, loggerId: string): Logger {
  const logger = records.get('logger', loggerId);
  if (!logger) throw new Failure('logger', 'This logger has been removed. Add it again first.');
  return logger;
}

/** Loggers of one kind share an address, so only the serial says whose files these are. */
export async function connectLogger(
  records: Records,
  logger: Logger,
  client: LoggerClient,
): Promise<Connection> {
  const { serial, firmware } = await client.probe();
  if (serial === logger.serial) return { firmware, files: await client.listFiles() };

  const other = records.where('logger', 'serial', serial).at(0);
  const found = other ? `“${other.name}”` : `another logger (serial ${serial})`;
  throw new Failure('logger', `You are on the Wi-Fi of ${found}. Join that of “${logger.name}”.`);
}
