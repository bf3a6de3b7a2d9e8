import { safeFileName } from '../safeFileName';

it.each([
  ['Łódź, heat 2.csv', 'Łódź, heat 2.csv'],
  ['Kart #7 [11/82] 09:30.csv', 'Kart -7 -11-82- 09-30.csv'],
  ['../../final.kerbline', 'final.kerbline'],
  ['..', 'File'],
  ['.csv', 'File.csv'],
])('makes "%s" into "%s"', (name, safeName) => {
  expect(safeFileName(name)).toBe(safeName);
});

it('shortens a long name by whole characters and keeps its extension', () => {
  expect(safeFileName(`${'🏁'.repeat(200)}.kerbline`)).toBe(`${'🏁'.repeat(60)}.kerbline`);
});
