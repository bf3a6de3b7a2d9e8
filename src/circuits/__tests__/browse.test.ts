import { circuitsByCountry, circuitsByRegion, regionsLike } from '../browse';
import { aCircuit } from './aCircuit';

const namesIn = (groups) =>
  groups.map(({ name, circuits }) => [name, ...circuits.map((circuit) => circuit.name)]);

it('orders countries by name, not by code', () => {
  const circuits = [
    aCircuit({ name: 'Lyss', country: 'CH' }),
    aCircuit({ name: 'Adria', country: 'IT' }),
  ];

  expect(namesIn(circuitsByCountry(circuits))).toEqual([
    ['Italy', 'Adria'],
    ['Switzerland', 'Lyss'],
  ]);
});

it('lists one country’s regions and their circuits in order of name', () => {
  const circuits = [
    aCircuit({ name: 'Lessay', country: 'FR', region: 'Normandie' }),
    aCircuit({ name: 'Aunay', country: 'FR', region: 'Normandie' }),
    aCircuit({ name: 'Angerville', country: 'FR', region: 'Île-de-France' }),
    aCircuit({ name: 'Adria', country: 'IT', region: 'Veneto' }),
  ];

  expect(namesIn(circuitsByRegion(circuits, 'FR'))).toEqual([
    ['Île-de-France', 'Angerville'],
    ['Normandie', 'Aunay', 'Lessay'],
  ]);
});

it('has a place for a circuit without a country or region', () => {
  const circuits = [aCircuit({ name: 'Club track' })];

  expect(namesIn(circuitsByCountry(circuits))).toEqual([['Elsewhere', 'Club track']]);
  expect(namesIn(circuitsByRegion(circuits, null))).toEqual([['Other', 'Club track']]);
});

it.each([
  ['the start of a word', 'fra', ['Île-de-France']],
  ['a plainer spelling', 'ile de france', ['Île-de-France']],
  ['the listed spelling', 'Île-de-France', []],
  ['another country’s region', 'ven', []],
  ['nothing', '', []],
])('suggests the right regions for %s', (_, typed, regions) => {
  const circuits = [
    aCircuit({ name: 'Angerville', country: 'FR', region: 'Île-de-France' }),
    aCircuit({ name: 'Adria', country: 'IT', region: 'Veneto' }),
  ];

  expect(regionsLike(circuits, 'FR', typed)).toEqual(regions);
});
