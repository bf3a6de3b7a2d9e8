import { randomUUID } from 'node:crypto';
import { MAX_FILE_BYTES } from '../../../../domain/files';
import { aServiceRecord } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { attachFiles, attachmentsOf } from '../attachments';

const BYTES = new Uint8Array([1, 2, 3]);
const invoice = { name: 'invoice.pdf', mime: 'application/pdf', size: 3, read: async () => BYTES };

let paddock, record;

beforeEach(async () => {
  paddock = await openPaddock();
  record = aServiceRecord({ vehicleId: paddock.kart.id });
});

const saveRecordWith = (...picked) =>
  attachFiles(paddock.owner.data, randomUUID, {
    owner: { ownerType: 'serviceRecord', ownerId: record.id },
    ownerDraft: { kind: 'serviceRecord', record },
    picked,
  });

it('brings a record’s file to a team-mate’s phone', async () => {
  await saveRecordWith(invoice);
  await paddock.owner.sync();

  const parent = await paddock.join('parent');

  const [{ asset }] = attachmentsOf(parent.records, record.id);
  expect(await parent.data.files.read(asset.storageKey)).toEqual(BYTES);
});

it('refuses a file over 25 MB without reading it', async () => {
  const read = jest.fn();

  await expect(saveRecordWith({ ...invoice, size: MAX_FILE_BYTES + 1, read })).rejects.toThrow(
    '25 MB',
  );
  expect(read).not.toHaveBeenCalled();
});

it('leaves nothing behind when one of the files can’t be read', async () => {
  const unreadable = { ...invoice, read: () => Promise.reject(new Error('Gone')) };

  await expect(saveRecordWith(invoice, unreadable)).rejects.toThrow('Gone');

  expect(paddock.owner.records.list('serviceRecord')).toEqual([]);
  expect(paddock.owner.phone.stored.files.size).toBe(0);
});
