import { searchCircuits } from '../search';
import { aCircuit } from './aCircuit';

const circuits = [
  aCircuit({ name: 'Grenadria', country: 'ES', region: 'Andalucía' }),
  aCircuit({ name: 'Coast track', country: 'IT', region: 'Adriatico' }),
  aCircuit({ name: 'Adria Raceway', country: 'IT', region: 'Veneto' }),
];
const found = (query) => searchCircuits(circuits, query).map(({ name }) => name);

it.each([
  ['Kartódromo', 'KARTODROMO'],
  ['Kartodromo', 'kartódromo'],
  ['Rødby', 'rodby'],
  ['Łódź', 'lodz'],
  ['Straßberg', 'strassberg'],
  ['Yarış Pisti', 'yaris'],
  ['İzmir', 'izmir'],
  ['Đakovo', 'dakovo'],
  ['Næstved', 'naestved'],
  ['Circuit d’Aunay-les-Bois', "d'aunay les bois"],
  ['Картодром', 'картодром'],
  ['新東京サーキット', '東京'],
])('finds %s by typing %s', (name, query) => {
  expect(searchCircuits([aCircuit({ name }), ...circuits], query)).toMatchObject([{ name }]);
});

it('finds circuits by the name of their country', () => {
  expect(found('spain')).toEqual(['Grenadria']);
});

it('needs every word, in any order', () => {
  expect(found('veneto  adria')).toEqual(['Adria Raceway']);
});

it('ranks the start of a name, then of a place, then the inside of a word', () => {
  expect(found('adria')).toEqual(['Adria Raceway', 'Coast track', 'Grenadria']);
});

it('keeps every circuit for a blank query', () => {
  expect(searchCircuits(circuits, ' ')).toEqual(circuits);
});

it('reads a query as text, not as a pattern', () => {
  expect(found('a*[')).toEqual([]);
});
