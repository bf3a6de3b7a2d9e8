import { act } from '@testing-library/react-native';
import { aDriver, someEquipment } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { eventually, renderData } from '../../../../test/renderData';
import { useSaveRecords } from '../useEdits';
import { useTeamRecords, useTeamRecordsOfKinds } from '../useRecords';

const driverNames = (records) => records.list('driver').map(({ name }) => name);
const useDriverNames = () => useTeamRecords(driverNames);
const driverCards = (records) => driverNames(records).map((name) => ({ name }));

/** The hook's data before and after a record is saved. */
async function aroundSaving(kind, record, useHook) {
  const { owner } = await openPaddock();
  owner.phone.setOnline(false);
  const { result } = await renderData(owner, () => ({
    data: useHook().data,
    save: useSaveRecords().mutateAsync,
    saved: useTeamRecords((records) => records.get(kind, record.id)).data,
  }));
  const before = result.current.data;

  await act(() => result.current.save([{ kind, record }]));
  await eventually(() => expect(result.current.saved).toBeDefined());
  return { before, after: result.current.data };
}

it('keeps a result whose parts an edit has left as they were', async () => {
  const { before, after } = await aroundSaving('equipment', someEquipment(), useDriverNames);

  expect(after).toBe(before);
});

describe('a selection from some kinds of record', () => {
  const useDriverCards = () => useTeamRecordsOfKinds(['driver'], driverCards);

  it('stays the same when another kind changes', async () => {
    const { before, after } = await aroundSaving('equipment', someEquipment(), useDriverCards);

    expect(after).toBe(before);
  });

  it('follows a change to its own kinds', async () => {
    const senior = aDriver({ name: 'Senior driver' });

    const { after } = await aroundSaving('driver', senior, useDriverCards);

    expect(after).toContainEqual({ name: 'Senior driver' });
  });
});
