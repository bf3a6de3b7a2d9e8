import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../../test/app';
import { openSession, teamAtTheTrack, teamWithSession } from './sessionScene';

const findLap = (name) => screen.findByRole('checkbox', { name });

it('lists each lap with its time, its delta and why it is invalid', async () => {
  const { team } = await teamWithSession();

  await openSession(await team.phoneOf('driver'));

  expect(await findLap('Lap 1, 56.480, +4.170, Over 107% of the best lap')).toBeOnTheScreen();
  expect(await findLap('Lap 2, 52.900, +0.590')).toBeOnTheScreen();
  expect(await findLap('Lap 3, 52.310, best lap')).toBeOnTheScreen();
});

it.each(['owner', 'coach', 'mechanic'])('lets the %s mark the best lap invalid', async (role) => {
  const { team } = await teamWithSession();
  await openSession(await team.phoneOf(role));

  await press('Lap 3 is valid', 'switch');

  expect(await findLap('Lap 3, 52.310, −0.260, Marked invalid')).toBeOnTheScreen();
  expect(await findLap('Lap 4, 52.570, best lap')).toBeOnTheScreen();
  expect((await team.records()).list('lapValidity')).toMatchObject([{ valid: false }]);
});

it.each(['driver', 'parent'])('shows a %s no validity switch', async (role) => {
  const { team } = await teamWithSession();

  await openSession(await team.phoneOf(role));

  await findLap(/^Lap 3,/);
  expect(screen.queryByRole('switch')).toBeNull();
});

it('shows a verdict as pending until it has synced', async () => {
  const { team } = await teamWithSession();
  const phone = await openSession(await team.phoneOf('coach'));
  phone.setOnline(false);

  await press('Lap 1 is valid', 'switch');
  expect(await screen.findByText('Pending')).toBeOnTheScreen();

  phone.setOnline(true);
  await waitFor(() => expect(screen.queryAllByText('Pending').length).toBe(0));
  expect(screen.getByRole('switch', { name: 'Lap 1 is valid' })).toBeChecked();
});

it('says so when a verdict can’t be saved', async () => {
  const { team } = await teamWithSession();
  const phone = await openSession(await team.phoneOf('coach'));
  phone.isFull = true;

  await press('Lap 3 is valid', 'switch');

  expect(await screen.findByRole('alert', { name: /couldn’t save/ })).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'Lap 3 is valid' })).toBeChecked();
});

it('lets no more than four laps be selected', async () => {
  const team = await teamAtTheTrack();
  await team.drive({ lapTimesMs: [52_310, 52_400, 52_500, 52_600, 52_700] });
  await openSession(await team.phoneOf('driver'));

  for (const lap of [/^Lap 1,/, /^Lap 2,/, /^Lap 3,/, /^Lap 4,/]) await press(lap, 'checkbox');

  expect(await findLap(/^Lap 5,/)).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Compare laps' })).toBeEnabled();
});

it('leads to the map from a session without any lap', async () => {
  const team = await teamAtTheTrack();
  await team.drive({ lapTimesMs: [] });

  await openSession(await team.phoneOf('driver'), /No valid lap/);

  expect(await screen.findByText('No full lap')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Map of the whole recording' })).toBeEnabled();
});
