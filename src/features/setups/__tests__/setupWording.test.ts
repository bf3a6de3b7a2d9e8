import { aSetup, someEquipment } from '../../../../test/builders';
import { SETUP_FIELDS, setupSheetSchema } from '../setupFields';
import { setupChanges, setupFacts, versionName } from '../setupWording';

const tyres = someEquipment({ name: 'Set A' });
const terms = { pressureUnit: 'bar', equipment: [tyres] };
const lines = (facts) => facts.map(({ field, text }) => `${field.label}: ${text}`);

it('declares each of a setup’s settings once', () => {
  expect(SETUP_FIELDS.map(({ name }) => name).sort()).toEqual(
    Object.keys(setupSheetSchema.shape).sort(),
  );
});

it.each([
  [2, 'Version 2'],
  [null, 'New version'],
])('names the version numbered %s', (version, name) => {
  expect(versionName(aSetup({ version }))).toBe(name);
});

it.each([
  [{ gearing: '11/82' }, 'Gearing: 11/82 (7.45)'],
  [{ camberDeg: -0.5 }, 'Camber: −0.5°'],
  [{ toeMm: 0 }, 'Toe: 0 mm'],
  [{ tyreSetId: tyres.id }, 'Tyre set: Set A'],
  [{ tyreSetId: someEquipment().id }, 'Tyre set: Deleted set'],
])('words only what is filled in (%#)', (fields, line) => {
  expect(lines(setupFacts(aSetup(fields), terms))).toEqual([line]);
});

it('gives pressures in psi to those who chose it', () => {
  const facts = setupFacts(aSetup({ tyrePressureRearBar: 0.85 }), {
    ...terms,
    pressureUnit: 'psi',
  });

  expect(lines(facts)).toEqual(['Rear pressure: 12.3 psi']);
});

it('lists what was changed, added and cleared', () => {
  const before = aSetup({ gearing: '11/82', tyrePressureRearBar: 0.72, axle: 'Hard' });
  const after = aSetup({ gearing: '11/82', tyrePressureRearBar: 0.65, ballastKg: 2 });

  expect(lines(setupChanges(before, after, terms))).toEqual([
    'Rear pressure: 0.72 bar → 0.65 bar',
    'Axle: Hard → not set',
    'Ballast: Not set → 2 kg',
  ]);
});

it('shows no change between two pressures that read the same', () => {
  const [before, after] = [0.7, 0.7033].map((bar) => aSetup({ tyrePressureRearBar: bar }));

  expect(setupChanges(before, after, terms)).toEqual([]);
});
