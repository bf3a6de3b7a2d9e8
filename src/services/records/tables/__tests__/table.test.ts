import fc from 'fast-check';
import { Table } from '../table';

const byId = (rows) => [...rows].sort((a, b) => a.id.localeCompare(b.id));
const rowChange = fc.tuple(fc.constantFrom(...'abcde'), fc.option(fc.constantFrom(...'xyz')));

it('reads like a plain map after any changes, and leaves earlier tables as they were', () => {
  const property = fc.property(fc.array(rowChange), (changes) => {
    const start = new Map([...'abc'].map((id) => [id, { id, group: 'x' }]));
    const history = [{ table: Table.of(start), rows: start }];
    for (const [id, group] of changes) {
      const { table, rows } = history.at(-1);
      const change = new Map([[id, group && { id, group }]]);
      history.push({ table: table.with(change), rows: new Map([...rows, ...change]) });
    }

    for (const { table, rows } of history) {
      const expected = byId([...rows.values()].filter(Boolean));
      expect(byId(table.list())).toEqual(expected);
      expect(byId(table.where('group', 'x'))).toEqual(expected.filter((row) => row.group === 'x'));
      expect(table.get('a')).toEqual(rows.get('a') ?? undefined);
    }
  });

  fc.assert(property, { seed: 1 });
});

it('keeps every row when many changes are folded in', () => {
  const rows = Array.from({ length: 2500 }, (_, index) => ({ id: `${index}`, group: 'x' }));

  const table = rows.reduce((all, row) => all.with(new Map([[row.id, row]])), Table.of(new Map()));

  expect(table.where('group', 'x')).toEqual(rows);
});
