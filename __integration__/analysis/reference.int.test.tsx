import { screen } from '@testing-library/react-native';
import { launch, openTab, press } from '../../test/app';
import { aDriver } from '../../test/builders';
import {
  analyse,
  findReference,
  firstRun,
  openSessions,
  secondRun,
  teamWithRuns,
} from './analysisScene';

it('compares with any lap of a team-mate', async () => {
  const team = await teamWithRuns(firstRun);
  const senior = await team.add('driver', aDriver({ name: 'Senior driver' }));
  await team.importRun(secondRun, { driverId: senior.id });
  await openSessions(team);
  await press(/52\.310/);
  await analyse(3);

  await press(/^Reference: /);
  await press('Choose another lap');
  await press(/^Senior driver/, 'radio');
  await press(/^Lap 2/, 'radio');

  expect(await findReference('52.460')).toHaveTextContent(/Senior driver/);
  expect(screen.getByText('Lap 3 ends at +0.440 s')).toBeOnTheScreen();
});

it('charts a lap under "No reference yet" when the driver has no valid lap', async () => {
  const team = await teamWithRuns(firstRun);
  for (const { id } of (await team.records()).list('lap')) {
    await team.add('lapValidity', { id, valid: false });
  }
  await openSessions(team);
  await press(/No valid lap/);

  await analyse(3);

  expect(screen.getByText('No reference yet')).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Speed chart' })).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Delta chart' })).toBeNull();
});

it('says that laps aren’t on the phone while offline, and fetches them on Retry', async () => {
  const team = await teamWithRuns(firstRun);
  const phone = await team.phoneOf('coach');
  phone.setOnline(false);
  phone.stored.files.clear();
  await launch(phone);
  await openTab('Sessions');
  await press(/52\.310/);
  await press(/^Lap 4,/, 'checkbox');
  await press('Analyse lap');
  await screen.findByText(/^Lap 4: This isn’t on the phone yet/);

  phone.setOnline(true);
  await press('Retry');

  expect(await findReference('52.310')).toBeOnTheScreen();
});
