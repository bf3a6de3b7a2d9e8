import { screen } from '@testing-library/react-native';
import { createAccount } from '../../src/services/account/account';
import { openTab, press, type } from '../../test/app';
import { aDriver, aKart, aLap, aSession, aSetup } from '../../test/builders';
import { startTeam } from '../../test/startTeam';
import { openSession } from './sessionScene';

/** Opens a session that was handed over to this member, and that the server doesn't have. */
async function openCopyAs(role) {
  const team = await startTeam();
  const phone = await team.phoneOf(role);
  const session = aSession();
  const account = createAccount(phone.services);
  await account.restore();
  const { book } = account.state.getState().workspace.teams.dataOf(team.id);
  await book.addLocalCopy(session.id, [
    { kind: 'driver', record: aDriver({ id: session.driverId }) },
    { kind: 'vehicle', record: aKart({ id: session.vehicleId }) },
    { kind: 'setup', record: aSetup({ id: session.setupId, vehicleId: session.vehicleId }) },
    { kind: 'session', record: session },
    { kind: 'lap', record: aLap({ sessionId: session.id, timeMs: 52_310 }) },
  ]);
  await account.close();
  await openSession(phone);
}

it('lets even a parent remove a handed-over copy from the phone', async () => {
  await openCopyAs('parent');
  await openTab('Details');

  await press('Remove from this phone');
  await press('Remove from this phone');

  expect(await screen.findByText('No sessions yet')).toBeOnTheScreen();
});

it('offers not even the owner to correct a copy, delete it or attach files', async () => {
  await openCopyAs('owner');

  await openTab('Details');

  await screen.findByRole('button', { name: 'Remove from this phone' });
  expect(screen.queryByRole('button', { name: /^(Correct|Delete) session$/ })).toBeNull();
  expect(screen.queryByText('Files')).toBeNull();
});

it('lets a coach write a note on a copy', async () => {
  await openCopyAs('coach');
  await openTab('Notes');

  await press('Add note');
  await type('Note', 'Use more kerb');
  await press('Save note');

  expect(await screen.findByText('Use more kerb')).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
});
