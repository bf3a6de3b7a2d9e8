import { act } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { aDriver } from '../../../../test/builders';
import { openPaddock, PASSWORD } from '../../../../test/paddock/openPaddock';
import { loseRequest } from '../../../../test/paddock/requests';
import { eventually, renderData } from '../../../../test/renderData';
import { useAccount, useUser } from '../../account/useAccount';
import { useSignOut, useSignUp } from '../../account/useAccountActions';
import { useSaveRecords } from '../../records/useEdits';
import { usePersonalRecords, useTeamRecords } from '../../records/useRecords';
import { usePreferences, useSetPreferences } from '../../settings/usePreferences';
import { usePullToRefresh, useSyncStatus } from '../../sync/useSync';
import { useMayWrite, useTeam } from '../../teams/useTeam';
import { useCreateTeam } from '../../teams/useTeamActions';

let paddock, owner;
beforeEach(async () => {
  paddock = await openPaddock();
  ({ owner } = paddock);
});

const useDriverNames = () => useTeamRecords((records) => records.list('driver').map((d) => d.name));

/** Renders on a coach's phone, which has synced before the owner adds a driver. */
async function renderBehindTheTeam() {
  const { result } = await renderData(await paddock.join('coach'), () => ({
    drivers: useDriverNames().data,
    ...useSyncStatus(),
    ...usePullToRefresh(),
  }));
  await eventually(() => expect(result.current.syncing).toBe(false));
  await owner.save('driver', aDriver({ name: 'Senior driver' }));
  await act(owner.sync);
  return result;
}

it('has the team’s records at the first render, offline', async () => {
  owner.phone.setOnline(false);
  const rendered = [];

  await renderData(owner, () => rendered.push(useDriverNames().data));

  expect(rendered[0]).toEqual(['Junior driver']);
});

it('shows an edit made offline, and sends it on reconnecting', async () => {
  owner.phone.setOnline(false);
  const { result } = await renderData(owner, () => ({
    drivers: useDriverNames().data,
    save: useSaveRecords().mutate,
    ...useSyncStatus(),
  }));

  act(() => result.current.save([{ kind: 'driver', record: aDriver({ name: 'Senior driver' }) }]));
  await eventually(() => expect(result.current.drivers).toContain('Senior driver'));
  expect(result.current).toMatchObject({ offline: true, waitingCount: 1 });

  act(() => owner.phone.setOnline(true));
  await eventually(() => expect(result.current).toMatchObject({ offline: false, waitingCount: 0 }));
});

it('shows a team that has never synced as failed, not as empty, until a sync works', async () => {
  const { result } = await renderData(owner, () => ({
    ...useDriverNames(),
    createTeam: useCreateTeam().mutate,
  }));
  owner.intercept(/changes/, loseRequest);

  act(() => result.current.createTeam({ name: 'Red Kart' }));
  await eventually(() => expect(result.current.error).toMatchObject({ kind: 'offline' }));

  owner.stopIntercepting();
  act(() => owner.phone.setOnline(true));
  await eventually(() => expect(result.current).toMatchObject({ data: [], error: null }));
});

it('syncs when a list is pulled', async () => {
  const result = await renderBehindTheTeam();

  act(() => result.current.onRefresh());

  await eventually(() => expect(result.current.drivers).toContain('Senior driver'));
});

it('syncs when the user returns to the app', async () => {
  const result = await renderBehindTheTeam();
  const [, onAppStateChange] = jest.mocked(AppState.addEventListener).mock.lastCall;

  act(() => onAppStateChange('active'));

  await eventually(() => expect(result.current.drivers).toContain('Senior driver'));
});

it('follows a change of role', async () => {
  const mechanic = await paddock.join('mechanic');
  await paddock.changeRole(mechanic, 'coach');

  const { result } = await renderData(mechanic, () => [useMayWrite('setup'), useMayWrite('note')]);

  await eventually(() => expect(result.current).toEqual([false, true]));
});

it('keeps both of two quick changes to the settings', async () => {
  const { result } = await renderData(owner, () => ({
    ...usePreferences(),
    set: useSetPreferences().mutate,
  }));

  act(() => {
    result.current.set({ theme: 'dark' });
    result.current.set({ speedUnit: 'mph' });
  });

  await eventually(() => expect(result.current).toMatchObject({ theme: 'dark', speedUnit: 'mph' }));
});

it('still gives a closing screen its user and team after signing out', async () => {
  const { result } = await renderData(owner, () => ({
    status: useAccount().status,
    names: [useUser().displayName, useTeam().name],
    signOut: useSignOut().mutate,
  }));

  act(() => result.current.signOut());

  await eventually(() => expect(result.current.status).toBe('signedOut'));
  expect(result.current.names).toEqual(['Team owner', 'Blue Kart']);
});

it('never shows the next user a record of the last', async () => {
  await owner.workspace.personal.save([{ kind: 'preferences', record: owner.workspace.user }]);
  const shownToNextUser = [];
  const { result } = await renderData(owner, () => {
    const { data } = usePersonalRecords((records) => records.list('preferences'));
    const { user } = useAccount();
    if (user?.displayName === 'Next user' && data) shownToNextUser.push(data);
    return { user, signOut: useSignOut().mutate, signUp: useSignUp().mutate };
  });
  act(() => result.current.signOut());
  await eventually(() => expect(result.current.user).toBeNull());

  const form = { email: 'next@example.com', password: PASSWORD, displayName: 'Next user' };
  act(() => result.current.signUp(form));

  await eventually(() => expect(shownToNextUser).not.toEqual([]));
  expect(shownToNextUser.flat()).toEqual([]);
});
