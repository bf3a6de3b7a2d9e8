import type { User } from '../../domain/accounts';
import { derivedId } from '../../domain/ids';
import type { Draft } from '../../src/services/records/drafts';
import { daysAgoAt } from './daysAgoAt';

export interface Entry {
  driverId: string;
  vehicleId: string;
  engineId: string;
}

function entry(name: string): Entry {
  return {
    driverId: derivedId(name, 'driver'),
    vehicleId: derivedId(name, 'kart'),
    engineId: derivedId(name, 'engine'),
  };
}

export const JUNIOR = entry('junior');
export const SENIOR = entry('senior');
const TYRE_SET_ID = derivedId('tyre set');

function setups({ id: createdBy, displayName: createdByName }: User): Draft[] {
  const base = {
    createdBy,
    createdByName,
    vehicleId: JUNIOR.vehicleId,
    frontWidthMm: 1180,
    rearWidthMm: 1390,
    rideHeight: 'Middle',
    camberDeg: -0.5,
    casterDeg: 16,
    tyrePressureFrontBar: 0.7,
    tyrePressureRearBar: 0.72,
    gearing: '11/80',
    carb: 'Low 1 turn, high 1¼',
  };
  return [
    { ...base, createdAt: daysAgoAt(60, '18:10') },
    { ...base, createdAt: daysAgoAt(21, '08:45'), gearing: '11/82', rearWidthMm: 1400 },
    {
      ...base,
      createdAt: daysAgoAt(1, '09:05'),
      gearing: '11/82',
      rearWidthMm: 1400,
      tyrePressureRearBar: 0.65,
      tyreSetId: TYRE_SET_ID,
      notes: 'Lower rear pressure for a warm track.',
    },
    {
      ...base,
      createdAt: daysAgoAt(60, '18:40'),
      vehicleId: SENIOR.vehicleId,
      gearing: '12/82',
      axle: 'Hard',
    },
  ].map((setup, index) => ({ kind: 'setup', record: { ...setup, id: derivedId('setup', index) } }));
}

function serviceRecords(): Draft[] {
  return [
    {
      engineId: JUNIOR.engineId,
      item: 'Piston',
      dueEveryHours: 8,
      doneAt: daysAgoAt(62, '19:30'),
      notes: 'New ring and small-end bearing too.',
    },
    {
      engineId: JUNIOR.engineId,
      item: 'Carburettor membranes',
      dueEverySessions: 7,
      doneAt: daysAgoAt(62, '20:15'),
    },
    { engineId: SENIOR.engineId, item: 'Piston', dueEveryHours: 8, doneAt: daysAgoAt(30, '18:50') },
    {
      vehicleId: JUNIOR.vehicleId,
      item: 'Chain',
      dueEverySessions: 6,
      doneAt: daysAgoAt(60, '17:25'),
    },
    {
      vehicleId: JUNIOR.vehicleId,
      item: 'Bearings',
      dueEveryHours: 10,
      doneAt: daysAgoAt(34, '18:05'),
      notes: 'Rear axle, after the wet day.',
    },
  ].map((record, index) => ({
    kind: 'serviceRecord',
    record: { ...record, id: derivedId('service', index) },
  }));
}

export const DEMO_DRIVERS: Draft[] = [
  {
    kind: 'driver',
    record: { id: JUNIOR.driverId, name: 'Junior driver', category: 'X30 Junior', number: 27 },
  },
  {
    kind: 'driver',
    record: { id: SENIOR.driverId, name: 'Senior driver', category: 'X30 Senior', number: 214 },
  },
];

/** The demo team's equipment, with the setups and service that this mechanic has logged. */
export function demoGarage(mechanic: User): Draft[] {
  const hoursReadAt = daysAgoAt(62, '19:00');
  return [
    {
      kind: 'vehicle',
      record: { id: JUNIOR.vehicleId, name: 'Kart 27', chassis: 'Tony Kart Racer 401', year: 2025 },
    },
    {
      kind: 'vehicle',
      record: { id: SENIOR.vehicleId, name: 'Kart 214', chassis: 'Birel ART RY30', year: 2024 },
    },
    {
      kind: 'engine',
      record: {
        id: JUNIOR.engineId,
        model: 'IAME X30 Junior',
        serial: 'J-4471',
        hours: 11.5,
        hoursReadAt,
      },
    },
    {
      kind: 'engine',
      record: { id: SENIOR.engineId, model: 'IAME X30', serial: 'S-2208', hours: 23, hoursReadAt },
    },
    { kind: 'equipment', record: { id: TYRE_SET_ID, kind: 'Tyre set', name: 'Slicks, set A' } },
    ...setups(mechanic),
    ...serviceRecords(),
  ];
}
