import { aCustomCircuit, aSession } from '../../../../test/builders';
import { recordsOf } from '../../records/snapshot';
import { suggestCircuits } from '../circuitSuggestions';

const MID_ATLANTIC = { lat: 45, lon: -30 };

function suggestionsOf({ circuits, sessions = [], favoriteIds = [] }) {
  const records = recordsOf([
    ...circuits.map((record) => ({ kind: 'circuit', record })),
    ...sessions.map((record) => ({ kind: 'session', record })),
  ]);
  return suggestCircuits(records, favoriteIds, MID_ATLANTIC).map(({ circuit }) => circuit.name);
}

it('suggests nearby circuits, then favorites, then recent ones, then the team’s other ones', () => {
  const [other, visited, starred] = ['Other', 'Visited', 'Starred'].map((name) =>
    aCustomCircuit({ name }),
  );
  const near = aCustomCircuit({ name: 'Near', centre: MID_ATLANTIC });

  const names = suggestionsOf({
    circuits: [other, visited, starred, near],
    sessions: [aSession({ circuitId: visited.id })],
    favoriteIds: [starred.id],
  });

  expect(names).toEqual(['Near', 'Starred', 'Visited', 'Other']);
});

it('suggests a circuit once, however many reasons there are', () => {
  const home = aCustomCircuit({ name: 'Home track', centre: MID_ATLANTIC });

  expect(suggestionsOf({ circuits: [home], favoriteIds: [home.id] })).toEqual(['Home track']);
});
