import { screen, waitFor } from '@testing-library/react-native';
import { importFile } from '../../dev/demo/importFile';
import { SIMULATED_CIRCUIT_ID } from '../../dev/simulator/track';
import { launch, openTab, press } from '../../test/app';
import { pack } from '../../test/paddock/handovers';
import { FAST_HEAT } from '../../test/paddock/recordings';
import { startTeamWithKart } from '../../test/startTeam';
import { openSession, setOwnerPreferences, teamWithSession } from '../session/sessionScene';

/** A member's running app, and a hand-over of a run that the server doesn't have. */
async function phoneAndFile(role) {
  const team = await startTeamWithKart();
  const { driver, kart } = team;
  const phone = await team.phoneOf(role);
  const assignment = { driverId: driver.id, vehicleId: kart.id, circuitId: SIMULATED_CIRCUIT_ID };
  const id = await importFile(team.owner, team.id, FAST_HEAT, assignment);
  const bytes = await pack({ data: team.owner.teams.dataOf(team.id), phone }, { id });
  await launch(phone);
  return { phone, file: { name: 'Heat.kerbline', bytes } };
}

async function chooseOnSessionsTab(phone, file, button = 'Open a hand-over') {
  phone.filesToPick = [file];
  await openTab('Sessions');
  await press(button);
  await press('Choose file');
}

const findBestLap = () => screen.findByRole('checkbox', { name: /^Lap 2, 52\.310/ });

it('lets a parent open a hand-over from the Sessions tab, and change nothing in it', async () => {
  const { phone, file } = await phoneAndFile('parent');

  await chooseOnSessionsTab(phone, file);

  await findBestLap();
  expect(screen.queryByRole('switch', { name: 'Lap 2 is valid' })).toBeNull();
  await openTab('Notes');
  await screen.findByText(/^No notes/);
  expect(screen.queryByRole('button', { name: 'Add note' })).toBeNull();
});

it('opens a hand-over from the empty list of sessions', async () => {
  const { phone, file } = await phoneAndFile('coach');

  await chooseOnSessionsTab(phone, file, 'Get a run from a team-mate');

  expect(await findBestLap()).toBeOnTheScreen();
});

it('says so when the chosen file is no hand-over', async () => {
  const { phone } = await phoneAndFile('parent');

  await chooseOnSessionsTab(phone, FAST_HEAT);

  expect(await screen.findByText(/^This isn’t a hand-over/)).toBeOnTheScreen();
});

it('opens a hand-over that is picked under "Import from files"', async () => {
  const { phone, file } = await phoneAndFile('mechanic');
  phone.filesToPick = [file];

  await press('Import');
  await press('Import from files');

  expect(await findBestLap()).toBeOnTheScreen();
});

it('gives the reason when another app opens a damaged hand-over', async () => {
  const { phone, file } = await phoneAndFile('coach');

  phone.openFile({ name: 'Shared file', bytes: file.bytes.subarray(0, 5000) });

  expect(await screen.findByText(/^This hand-over is damaged/)).toBeOnTheScreen();
});

it('shares the lap table in the user’s unit', async () => {
  const { team } = await teamWithSession();
  await setOwnerPreferences(team, { speedUnit: 'mph' });
  const phone = await openSession(await team.phoneOf('owner'));

  await press('Share session');
  await press(/Lap table/);

  await waitFor(() => expect(phone.sharedFiles).toHaveLength(1));
  const [{ name, bytes }] = phone.sharedFiles;
  expect(name).toMatch(/Junior driver laps\.csv$/);
  expect(new TextDecoder().decode(bytes)).toContain('Top speed (mph)');
});
