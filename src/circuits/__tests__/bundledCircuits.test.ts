import { isBundledCircuitId } from '../../../domain/records/circuit';
import { RADIANS_PER_DEGREE } from '../../telemetry/geo';
import { findCornerMetres } from '../../telemetry/corners/findCorners';
import { lineAt, nearestMetre, resampleLoop } from '../../telemetry/layouts/metrePath';
import { bundledCircuit, bundledCircuits } from '../bundledCircuits';
import { searchCountries } from '../countries';

const mapped = bundledCircuits().flatMap(({ name, lengthM, shape }) =>
  shape() ? [{ name, lengthM, ...shape(), path: resampleLoop(shape().outline) }] : [],
);
const namesOf = (circuits) => circuits.map(({ name }) => name);

it('finds a circuit by its id', () => {
  expect(bundledCircuit('osm-way-798432703')).toMatchObject({
    name: 'Adria Karting Raceway',
    country: 'IT',
    region: 'Veneto',
    lengthM: 1269,
    custom: false,
  });
});

it('gives every circuit an id of its own that a session can hold', () => {
  const ids = bundledCircuits().map(({ id }) => id);

  expect(new Set(ids.filter(isBundledCircuitId)).size).toBe(ids.length);
});

it('has a name for every circuit’s country', () => {
  const codes = new Set(searchCountries('').map(({ code }) => code));

  expect(namesOf(bundledCircuits().filter(({ country }) => !codes.has(country)))).toEqual([]);
});

it('has outlines of the listed length', () => {
  const wrong = mapped.filter(({ path, lengthM }) => Math.abs(path.lengthM / lengthM - 1) > 0.02);

  expect(namesOf(wrong)).toEqual([]);
});

it('holds as many corners as the corner finder gives today', () => {
  const stale = mapped.filter(
    ({ path, corners }) => findCornerMetres(path).length !== corners.length,
  );

  expect(namesOf(stale)).toEqual([]);
});

it.each(mapped.filter(({ startLine }) => startLine))(
  'runs $name the way that its start line heads',
  ({ path, startLine }) => {
    const { heading } = lineAt(path, nearestMetre(path, startLine));

    expect(Math.cos((heading - startLine.heading) * RADIANS_PER_DEGREE)).toBeGreaterThan(0.9);
  },
);
