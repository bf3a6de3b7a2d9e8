import { screen } from '@testing-library/react-native';
import { sampleFiles } from '../../dev/sampleFiles';
import { press, type } from '../../test/app';
import { openPage, startGarage } from '../garage/garageScene';

it('saves a changed setup as version 2, while its session still shows version 1', async () => {
  const garage = await startGarage();
  const [file] = sampleFiles(new Date('2026-06-15T12:00:00Z'));
  await garage.importRun(file, { driverId: garage.driver.id, vehicleId: garage.kart.id });
  await garage.openAs('mechanic');
  await openPage(/Kart 1/, 'Setups');

  await press('New setup');
  await type('Rear pressure', '0.85');
  await press('Save setup');

  await screen.findByRole('button', { name: 'Version 2' });
  expect(screen.getByText('0.72 bar → 0.85 bar')).toBeOnTheScreen();

  await press(/52\.310/);

  await screen.findByRole('heading', { name: garage.driver.name });
  expect(await screen.findByText('Version 1')).toBeOnTheScreen();
  expect(screen.queryByText('Version 2')).not.toBeOnTheScreen();
});
