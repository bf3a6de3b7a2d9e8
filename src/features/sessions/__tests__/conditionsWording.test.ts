import { randomUUID } from 'node:crypto';
import { conditionsSchema } from '../../../../domain/records/session';
import { conditionsFacts, conditionsSummary } from '../conditionsWording';

const noted = (fields) => conditionsSchema.parse({ id: randomUUID(), ...fields });

it('sums a day up in one line', () => {
  const conditions = noted({ purpose: 'heat', surface: 'wet', airTemperatureC: 0 });

  expect(conditionsSummary(conditions)).toBe('Heat · Wet · 0\u00A0°C');
});

it('says nothing of a session without conditions', () => {
  expect([conditionsSummary(undefined), conditionsFacts(undefined, 'bar')]).toEqual(['', []]);
});

it('lists only what is noted, with pressures in the user’s unit', () => {
  expect(conditionsFacts(noted({ hotPressureRearBar: 1 }), 'psi')).toEqual([
    { label: 'Hot rear pressure', value: '14.5 psi' },
  ]);
});
