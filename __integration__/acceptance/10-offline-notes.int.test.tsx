import { screen, waitFor } from '@testing-library/react-native';
import { openTab, press, type } from '../../test/app';
import { openSession, teamWithSession } from '../session/sessionScene';

const NOTE = 'Brake later into turn 4';

it('shows an offline note as pending, and syncs it to a second phone after reconnecting', async () => {
  const { team } = await teamWithSession();
  const coachPhone = await team.phoneOf('coach');
  const driverPhone = await team.phoneOf('driver');
  coachPhone.setOnline(false);
  await openSession(coachPhone);

  await openTab(/^Notes/);
  await press('Add note');
  await type('Note', NOTE);
  await press('Save note');

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  expect(screen.getByText('Pending')).toBeOnTheScreen();
  expect((await team.records()).list('note')).toEqual([]);

  coachPhone.setOnline(true);
  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));

  await openSession(driverPhone);
  await openTab(/^Notes/);

  expect(await screen.findByText(NOTE)).toBeOnTheScreen();
  expect(screen.getByText('Team coach')).toBeOnTheScreen();
  expect(screen.queryByText('Pending')).toBeNull();
});
