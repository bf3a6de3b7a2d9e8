import { aCustomCircuit, aSession } from '../../../../test/builders';
import { full, short } from '../../../../test/layouts';
import { recordsWith } from '../../../../test/recordsWith';
import { at } from '../../../../test/tracks';
import { bundledCircuits } from '../../../circuits/bundledCircuits';
import { nearestCircuit } from '../../../circuits/nearby';
import {
  circuitName,
  findCircuit,
  findCircuits,
  outlineOf,
  ownCircuits,
  teamCircuits,
} from '../teamCircuits';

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

it('counts the circuits that the team has added or driven as its own, each once', () => {
  const session = [club.id, 'osm-way-107685029'].map((circuitId) => aSession({ circuitId }));

  const own = ownCircuits(recordsWith({ circuit: [club], session }));

  expect(own.map(({ name }) => name)).toEqual(['Bira Kart', 'Club track']);
});

it('leaves out a favourite that is another team’s custom circuit', () => {
  expect(findCircuits(records, [aCustomCircuit().id, club.id])).toMatchObject([{ id: club.id }]);
});

it('previews an unmapped circuit by the team’s layout there', () => {
  const unmapped = bundledCircuits().find(({ lengthM }) => lengthM === null);
  const driven = recordsWith({ layout: [{ ...full, circuitId: unmapped.id }] });

  expect(outlineOf(driven, unmapped)).toEqual(full.path);
});
