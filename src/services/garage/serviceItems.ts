import { ascending, descending, groups } from 'd3-array';
import type { ServiceRecord } from '../../../domain/records/garage';
import type { Records } from '../records/records';
import { engineName } from './engines';
import { serviceStatus, type ServiceStatus } from './serviceStatus';

/** The kart or engine that service is done on. */
export interface Machine {
  kind: 'vehicle' | 'engine';
  id: string;
}

export interface ServiceItem extends ServiceStatus {
  /** The item's latest record, which sets its name and interval. */
  record: ServiceRecord;
  machine: Machine;
  machineName: string;
}

const LINK_FIELDS = { vehicle: 'vehicleId', engine: 'engineId' } as const;

function itemKey(item: string): string {
  return item.trim().replace(/\s+/g, ' ').toLowerCase();
}

function mostUrgentFirst(a: ServiceItem, b: ServiceItem): number {
  return (
    descending(a.fractionUsed, b.fractionUsed) ||
    ascending(a.urgency === 'noInterval', b.urgency === 'noInterval') ||
    ascending(itemKey(a.record.item), itemKey(b.record.item))
  );
}

export function machineOf({ vehicleId, engineId }: ServiceRecord): Machine {
  if (vehicleId) return { kind: 'vehicle', id: vehicleId };
  if (engineId) return { kind: 'engine', id: engineId };
  throw new Error('A service record has either a kart or an engine.');
}

export function nameOfMachine(records: Records, { kind, id }: Machine): string {
  if (kind === 'vehicle') return records.get('vehicle', id)?.name ?? '';
  const engine = records.get('engine', id);
  return engine ? engineName(engine) : '';
}

/** Latest first. */
export function serviceHistory(records: Records, { kind, id }: Machine): ServiceRecord[] {
  return [...records.where('serviceRecord', LINK_FIELDS[kind], id)].sort(
    (a, b) => descending(a.doneAt, b.doneAt) || ascending(a.id, b.id),
  );
}

export function serviceItems(records: Records, machine: Machine): ServiceItem[] {
  const runs = records.where('run', LINK_FIELDS[machine.kind], machine.id);
  const machineName = nameOfMachine(records, machine);
  return groups(serviceHistory(records, machine), ({ item }) => itemKey(item))
    .map(([, [record]]) => ({ ...serviceStatus(record, runs), record, machine, machineName }))
    .sort(mostUrgentFirst);
}

export function findItem(items: readonly ServiceItem[], name: string): ServiceItem | undefined {
  return items.find(({ record }) => itemKey(record.item) === itemKey(name));
}

/** The team's items that have an interval, most urgent first. A retired kart needs no service. */
export function upcomingService(records: Records): ServiceItem[] {
  const karts = records.list('vehicle').filter(({ retired }) => !retired);
  return [
    ...karts.flatMap(({ id }) => serviceItems(records, { kind: 'vehicle', id })),
    ...records.list('engine').flatMap(({ id }) => serviceItems(records, { kind: 'engine', id })),
  ]
    .filter(({ urgency }) => urgency !== 'noInterval')
    .sort(mostUrgentFirst);
}

/** The record that says the same work has been done again. */
export function repeatOf(record: ServiceRecord, id: string, now: Date): ServiceRecord {
  return { ...record, id, doneAt: now.toISOString(), notes: '' };
}
