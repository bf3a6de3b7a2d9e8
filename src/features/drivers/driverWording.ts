import type { Driver } from '../../../domain/records/driver';
import { formatCount, joinFacts } from '../../helpers/format';

export function driverFacts({ number, category }: Driver): string {
  return joinFacts(number !== null && `No. ${number}`, category);
}

export function driverDeletionWarning(sessionCount: number): string {
  if (sessionCount === 0) return 'This driver has no sessions, so nothing else is deleted.';
  const sessions = formatCount(sessionCount, 'session');
  const whose = sessionCount === 1 ? 'its' : 'their';
  return `This also deletes ${sessions}, with ${whose} laps, notes and files, for the whole team. It can’t be undone.`;
}
