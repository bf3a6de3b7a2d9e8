import { parseRecordingList } from '../recordingList';

function parseRows(...rows) {
  const header = 'name,size,date,hour,pilota,device,track_lat,track_lon';
  return parseRecordingList([header, ...rows].map((row) => `${row},\r\n`).join(''));
}

it('reads the day before the month, and the position in degrees', () => {
  expect(parseRows('a_0007.xrz,900,03/05/2026,09:05:00,,,450000000,-91000000')).toEqual([
    {
      name: 'a_0007.xrz',
      size: 900,
      date: '2026-05-03T09:05:00',
      position: { lat: 45, lon: -9.1 },
    },
  ]);
});

it.each(['0,0', ',', '2147483647,0'])('has no position for "%s"', (position) => {
  expect(parseRows(`a_0007.xrz,900,03/05/2026,09:05:00,,,${position}`)[0].position).toBeNull();
});

it('has no position when a comma in a name has moved the columns', () => {
  const [file] = parseRows('a_0007.xrz,900,03/05/2026,09:05:00,Driver, Junior,,450000000,91000000');

  expect(file).toMatchObject({ size: 900, position: null });
});

it('keeps the rows after a quote in a name', () => {
  const files = parseRows(
    'a_0008.xrz,900,03/05/2026,10:05:00,"Junior,,0,0',
    'a_0007.hrz,900,03/05/2026,09:05:00,,,0,0',
  );

  expect(files.map(({ name }) => name)).toEqual(['a_0008.xrz', 'a_0007.hrz']);
});

it('lists a run from before the clock was set', () => {
  expect(parseRows('a_0007.xrz,900,00/00/0000,00:00:00,,,0,0')[0].date).toBe('2000-01-01T00:00:00');
});

it('leaves out what is no recording', () => {
  expect(parseRows('tracks.tkk,900,03/05/2026,09:05:00,,,0,0')).toEqual([]);
});

it('refuses a table that is no list of recordings', () => {
  expect(() => parseRecordingList('key,value\r\nunits,metric\r\n')).toThrow('“name” is missing');
});
