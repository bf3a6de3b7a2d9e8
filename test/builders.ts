import { randomUUID } from 'node:crypto';
import { recordSchemas } from '../domain/records/kinds';

const NOON = '2026-06-14T12:00:00.000Z';

/** A builder of valid records with fresh ids. A test passes only the fields that it is about. */
const builder =
  (kind, defaults) =>
  (fields = {}) =>
    recordSchemas[kind].parse({ id: randomUUID(), ...defaults(), ...fields });

export const aDriver = builder('driver', () => ({ name: 'Junior driver' }));
export const aKart = builder('vehicle', () => ({ name: 'Kart 1' }));
export const anEngine = builder('engine', () => ({ model: 'X30', hoursReadAt: NOON }));
export const someEquipment = builder('equipment', () => ({ kind: 'Tyre set', name: 'Set A' }));
export const aSetup = builder('setup', () => ({
  vehicleId: randomUUID(),
  createdAt: NOON,
  createdBy: randomUUID(),
  createdByName: 'Team mechanic',
}));
export const aServiceRecord = builder('serviceRecord', () => ({ item: 'Piston', doneAt: NOON }));
export const aLogger = builder('logger', () => ({
  kind: 'http',
  address: '127.0.0.1:9',
  name: 'Kart 1 logger',
  serial: 'KL-1001',
  lastConnectedAt: NOON,
}));
export const aCustomCircuit = builder('circuit', () => ({ name: 'Club track' }));
export const aLayout = builder('layout', () => ({
  circuitId: 'osm-way-1',
  createdAt: NOON,
  path: [
    [45, 10],
    [45.001, 10],
    [45.001, 10.001],
  ],
  lengthM: 326,
  startLine: { lat: 45, lon: 10, heading: 0 },
  corners: [],
}));
export const aSession = builder('session', () => ({
  driverId: randomUUID(),
  vehicleId: randomUUID(),
  circuitId: 'osm-way-1',
  setupId: randomUUID(),
  startedAt: NOON,
  durationMs: 600_000,
  fileName: 'a_0001.xrk',
  sourceFile: `a_0001.xrk ${NOON}`,
  rawKey: randomUUID(),
}));
export const aLap = builder('lap', () => ({
  sessionId: randomUUID(),
  number: 1,
  kind: 'full',
  timeMs: 52_000,
  valid: true,
}));
export const aRun = builder('run', () => ({ startedAt: NOON, durationMs: 600_000 }));
export const aNote = builder('note', () => ({
  sessionId: randomUUID(),
  authorId: randomUUID(),
  authorName: 'Team coach',
  createdAt: NOON,
  text: 'Brake later into turn 4',
}));
export const aFileAsset = builder('fileAsset', () => ({
  ownerType: 'vehicle',
  ownerId: randomUUID(),
  name: 'invoice.pdf',
  mime: 'application/pdf',
  size: 3,
  storageKey: randomUUID(),
  createdAt: NOON,
}));
