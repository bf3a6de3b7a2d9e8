import { aCustomCircuit } from '../../../../test/builders';
import { at } from '../../../../test/tracks';
import { bundledCircuits } from '../../../circuits/bundledCircuits';
import { nearestCircuit } from '../../../circuits/nearby';
import { circuitName, findCircuit, teamCircuits } from '../teamCircuits';
import { full, recordsWith, short } from './teamRecords';

const club = aCustomCircuit({ name: 'Club track' });
const records = recordsWith({
  circuit: [club],
  layout: [short, full].map((layout) => ({ ...layout, circuitId: club.id })),
});

it('lists the team’s own circuits before the bundled ones', () => {
  const [first, ...rest] = teamCircuits(records);

  expect(first).toMatchObject({ name: 'Club track', custom: true });
  expect(rest).toEqual(bundledCircuits());
});

it('shows a custom circuit in the shape of its oldest layout', () => {
  expect(findCircuit(records, club.id).shape()).toMatchObject({
    outline: full.path,
    startLine: full.startLine,
  });
});

it('has no shape for a custom circuit without a layout', () => {
  expect(findCircuit(recordsWith({ circuit: [club] }), club.id).shape()).toBeNull();
});

it('places a circuit that was made without a position by its layout', () => {
  expect(nearestCircuit(teamCircuits(records), at(10, 10))).toMatchObject({ id: club.id });
});

it.each([
  ['a custom circuit', club.id, 'Club track'],
  ['a bundled circuit', 'osm-way-107685029', 'Bira Kart'],
  ['a circuit that this release lacks', 'osm-way-1', 'Unknown circuit'],
])('names %s', (_, circuitId, name) => {
  expect(circuitName(records, circuitId)).toBe(name);
});
