import { randomUUID } from 'node:crypto';
import { conditionsSchema } from '../../../../domain/records/session';
import { aSetup } from '../../../../test/builders';
import { columnsBySession, compareSetups, fitsColumns } from '../setupComparison';

const compare = (...sessions) => compareSetups(sessions, { pressureUnit: 'bar', equipment: [] });
const ran = (fields) => ({ setup: aSetup(fields) });

it('gives the laps of one session one column', () => {
  const reference = { title: 'Reference', sessionId: 'morning' };
  const laps = ['Lap 2', 'Lap 3'].map((title) => ({ title, sessionId: 'noon' }));

  expect(columnsBySession([reference, ...laps])).toEqual([
    reference,
    { title: 'Lap\u00A02, Lap\u00A03', sessionId: 'noon' },
  ]);
});

it('marks the values that differ from the first column', () => {
  const { different } = compare(
    ran({ axle: 'Soft' }),
    ran({ axle: 'Hard' }),
    ran({ axle: 'Soft' }),
  );

  expect(different).toEqual([
    {
      label: 'Axle',
      cells: [
        { text: 'Soft', differs: false },
        { text: 'Hard', differs: true },
        { text: 'Soft', differs: false },
      ],
    },
  ]);
});

it('gives a shared value once, and leaves out what nobody recorded', () => {
  expect(compare(ran({ rearWidthMm: 1400 }), ran({ rearWidthMm: 1400 }))).toEqual({
    different: [],
    same: [{ label: 'Rear width', value: '1400 mm' }],
  });
});

it('compares the sessions’ conditions too', () => {
  const conditions = conditionsSchema.parse({ id: randomUUID(), surface: 'wet' });

  expect(compare(ran(), { ...ran(), conditions }).different).toMatchObject([
    { label: 'Track', cells: [{ text: null }, { text: 'Wet', differs: true }] },
  ]);
});

it('keeps an empty column for a session that has been deleted', () => {
  expect(compare(ran({ axle: 'Soft' }), {}).different[0].cells[1]).toEqual({
    text: null,
    differs: true,
  });
});

it.each([
  ['11/82 (7.45)', true],
  ['Magnesium', false],
  ['Low 1 turn, high 1 and a half', false],
])('says whether "%s" fits a column of eight letters', (text, fits) => {
  expect(fitsColumns({ cells: [{ text }] }, 8)).toBe(fits);
});
