import { loggerIdOf } from '../../../domain/ids';
import type { Logger } from '../../../domain/records/logger';
import { isFailure } from '../../lib/errors';
import type { LoggerFile } from '../loggers/loggerClient';
import type { TeamContext } from '../teamContext';
import { connectLogger, savedLogger } from './connectLogger';
import type { Assignment } from './importJob';

/** Refreshing a logger's list again and again shouldn't queue an edit each time. */
const SAME_CONNECTION_MS = 5 * 60_000;

export type FoundLogger = Pick<Logger, 'kind' | 'address' | 'serial' | 'firmware'>;

/** Adding a logger that the team already has updates it, and keeps its last use. */
export function addLogger(
  { teamId, book, nowMs }: TeamContext,
  logger: FoundLogger & { name: string },
): Promise<void> {
  const id = loggerIdOf(teamId, logger.serial);
  const lastConnectedAt = new Date(nowMs()).toISOString();
  const record = { ...book.records().get('logger', id), ...logger, id, lastConnectedAt };
  return book.save([{ kind: 'logger', record }]);
}

/** What a logger remembers is a convenience, so a full phone goes on without it. */
async function remember(
  { book }: TeamContext,
  loggerId: string,
  change: Partial<Logger>,
): Promise<void> {
  const logger = savedLogger(book.records(), loggerId);
  const record = { ...logger, ...change };
  if (JSON.stringify(record) === JSON.stringify(logger)) return;
  await book.save([{ kind: 'logger', record }]).catch((error: unknown) => {
    if (!isFailure(error, 'storage')) throw error;
  });
}

export function rememberLastUse(
  context: TeamContext,
  loggerId: string,
  { driverId, vehicleId, engineId }: Assignment,
): Promise<void> {
  return remember(context, loggerId, {
    lastDriverId: driverId,
    lastVehicleId: vehicleId,
    lastEngineId: engineId,
  });
}

export async function listLoggerFiles(
  context: TeamContext,
  loggerId: string,
): Promise<LoggerFile[]> {
  const { services, book, nowMs } = context;
  const logger = savedLogger(book.records(), loggerId);
  const { firmware, files } = await services.wifi.holdDuring(() =>
    connectLogger(book.records(), logger, services.loggers.clientFor(logger)),
  );
  if (Math.abs(nowMs() - Date.parse(logger.lastConnectedAt)) > SAME_CONNECTION_MS) {
    const lastConnectedAt = new Date(nowMs()).toISOString();
    await remember(context, loggerId, { firmware, lastConnectedAt });
  }
  return files;
}
