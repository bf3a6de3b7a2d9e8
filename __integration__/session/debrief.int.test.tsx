import { fireEvent, screen, within } from '@testing-library/react-native';
import { openTab, press } from '../../test/app';
import { openSession, setOwnerPreferences, teamAtTheTrack, teamWithSession } from './sessionScene';

const EVEN = { variation: 0, gpsNoiseM: 0 };
const FINDING = /^Turn \d+, 0\.\d\d s/;

/** The afternoon's best lap is the morning's, but for half a second lost in one corner. */
async function teamWithALoss() {
  const team = await teamAtTheTrack();
  await team.drive({ ...EVEN, startedAt: new Date(2026, 5, 14, 9), lapTimesMs: [51_800] });
  const session = await team.drive({
    ...EVEN,
    startedAt: new Date(2026, 5, 14, 15),
    lapTimesMs: [52_310, 52_900],
    losses: [{ lap: 1, atM: 400, lossMs: 510 }],
  });
  return { team, session };
}

it('names the reference, and the corner where the time goes', async () => {
  const { team } = await teamWithALoss();

  await openSession(await team.phoneOf('driver'));

  expect(await screen.findByText(/^Reference 51\.800\s14 Jun 2026, 09:00$/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: FINDING })[0]).toHaveTextContent(/\d km\/h slower/);
});

it('gives speeds in mph to a user who prefers them', async () => {
  const { team } = await teamWithALoss();
  await setOwnerPreferences(team, { speedUnit: 'mph' });

  await openSession(await team.phoneOf('owner'));

  const [finding] = await screen.findAllByRole('button', { name: FINDING });
  expect(finding).toHaveTextContent(/\d mph slower/);
  expect(screen.queryByText(/km\/h/)).toBeNull();
});

it('opens a finding in Analysis, on its two laps and zoomed to its corner', async () => {
  const { team } = await teamWithALoss();
  await openSession(await team.phoneOf('driver'));
  const [finding] = await screen.findAllByRole('button', { name: FINDING });
  const [turn] = within(finding).getByText(FINDING).props.children.split(',');

  fireEvent.press(finding);

  expect(await screen.findByText('Lap 1 ends at +0.510 s')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Reference: 51\.800/ })).toBeOnTheScreen();
  expect(screen.getByText(turn)).toBeOnTheScreen();
  expect(screen.queryByText('Whole lap')).toBeNull();
});

it('opens a personal best’s finding against the lap that it names', async () => {
  const team = await teamAtTheTrack();
  const losses = [1, 2].map((lap) => ({ lap, atM: 400, lossMs: 500 }));
  await team.drive({ ...EVEN, lapTimesMs: [52_310, 52_400, 52_570], losses });
  await openSession(await team.phoneOf('driver'));
  const [finding] = await screen.findAllByRole('button', { name: /than on lap 3\./ });

  fireEvent.press(finding);

  expect(await screen.findByText('Lap 1 ends at −0.260 s')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Reference: 52\.570/ })).toBeOnTheScreen();
});

it('calls the driver’s fastest lap a personal best', async () => {
  const { team } = await teamWithSession();

  await openSession(await team.phoneOf('driver'));

  expect(await screen.findByText(/^A personal best/)).toBeOnTheScreen();
});

it('moves on to the next lap when the best is marked invalid', async () => {
  const { team } = await teamWithALoss();
  await openSession(await team.phoneOf('coach'));
  await screen.findByText('+0.510 to your best');

  await press('Lap 1 is valid', 'switch');

  expect(await screen.findByText('+1.100 to your best')).toBeOnTheScreen();
});

it('has no reference once the driver’s only lap is marked invalid', async () => {
  const team = await teamAtTheTrack();
  await team.drive({ lapTimesMs: [52_310] });
  await openSession(await team.phoneOf('coach'));
  await screen.findByText(/^A personal best/);

  await press('Lap 1 is valid', 'switch');

  expect(await screen.findByText('No reference yet')).toBeOnTheScreen();
});

it('holds a wet run against the best in the wet when asked', async () => {
  const { team, session } = await teamWithALoss();
  await team.add('conditions', { id: session.id, surface: 'wet' });
  await openSession(await team.phoneOf('driver'));

  await press('Use the best in the same conditions', 'switch');

  expect(await screen.findByText(/^A personal best/)).toBeOnTheScreen();
});

it('waits for laps that aren’t on the phone, and fetches them on reconnecting', async () => {
  const { team } = await teamWithSession();
  const phone = await team.phoneOf('driver');
  phone.stored.files.clear();
  phone.setOnline(false);

  await openSession(phone);
  expect(await screen.findByText('These laps aren’t on the phone yet')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: /^Lap 3,/ })).toBeOnTheScreen();

  phone.setOnline(true);
  expect(await screen.findByText(/^A personal best/)).toBeOnTheScreen();
});

it('shows the revs beside the gearing used, and one tooth either way', async () => {
  const { team } = await teamWithSession();
  await openSession(await team.phoneOf('mechanic'));

  await openTab('Pace');

  expect(await screen.findByLabelText(/^11\/82, As driven: peak 1\d,\d{3} rpm/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^11\/81, One tooth less/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^11\/83, One tooth more/)).toBeOnTheScreen();
});

it('hides the gearing of a gearbox kart', async () => {
  const { team } = await teamWithSession({ hasGearbox: true });
  await openSession(await team.phoneOf('mechanic'));

  await openTab('Pace');

  await screen.findByText('Possible lap');
  expect(screen.queryByText('Gearing')).toBeNull();
});
