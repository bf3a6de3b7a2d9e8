import { startOfYesterday } from 'date-fns/startOfYesterday';
import { MAX_FILE_BYTES } from '../../../../../domain/files';
import { offerLoggerFile } from '../offeredFiles';

function offer({ isImported = false, ...fields }) {
  const file = { name: 'a_0001.xrz', date: new Date().toISOString(), size: 1000, position: null };
  return offerLoggerFile({ file: { ...file, ...fields }, isImported });
}

it('has today’s new file come selected', () => {
  expect(offer({})).toMatchObject({
    flag: { label: 'New' },
    isSelectable: true,
    comesSelected: true,
  });
});

it('leaves yesterday’s new file for the user to select', () => {
  const date = startOfYesterday().toISOString();

  expect(offer({ date })).toMatchObject({ isSelectable: true, comesSelected: false });
});

it.each([
  ['Already imported', { isImported: true }],
  ['Over the 25 MB limit', { size: MAX_FILE_BYTES + 1 }],
  ['Empty', { size: 0 }],
])('gives “%s” as the reason why a file can’t be selected', (label, fields) => {
  expect(offer(fields)).toMatchObject({ flag: { label }, isSelectable: false });
});
