import { memoryStorage } from '../../../../../dev/standIns/memory/memoryStorage';
import { aDriver } from '../../../../../test/builders';
import { JsonStore } from '../../../storage/jsonStore';
import { ServerCopy } from '../serverCopy';

const put = (record) => ({ action: 'put', kind: 'driver', record });
const page = (changes, cursor) => ({ changes, cursor, hasMore: false });
const SECOND_PAGE = 'kerbline/v1/pages/driver/1';

let values, jsonStore, copy, drivers;
beforeEach(async () => {
  values = new Map();
  jsonStore = new JsonStore(memoryStorage(values));
  copy = await ServerCopy.open(jsonStore);
  drivers = Array.from({ length: 300 }, () => aDriver());
  await copy.take(page(drivers.map(put), 1));
});

it('opens again with its records in order and its cursor', async () => {
  await copy.take(page([{ action: 'remove', kind: 'driver', id: drivers[0].id }], 2));

  const reopened = await ServerCopy.open(jsonStore);

  expect(reopened.tables.driver.list()).toEqual(drivers.slice(1));
  expect(reopened.cursor).toBe(2);
});

it('rewrites only the page of a changed record', async () => {
  const before = new Map(values);

  await (await ServerCopy.open(jsonStore)).take(page([put({ ...drivers[30], number: 7 })], 2));

  const rewritten = [...values.keys()].filter((key) => values.get(key) !== before.get(key));
  expect(rewritten).toEqual([SECOND_PAGE, 'kerbline/v1/position']);
});

it.each([
  ['damaged', () => values.set(SECOND_PAGE, '[{"id":')],
  ['missing', () => values.delete(SECOND_PAGE)],
])('starts over when a page is %s', async (_, spoil) => {
  spoil();

  const reopened = await ServerCopy.open(jsonStore);

  expect(reopened.cursor).toBe(0);
  expect(reopened.tables.driver.list()).toEqual([]);
});
