import { screen } from '@testing-library/react-native';
import { choose, launch, press, type } from '../../test/app';
import { teamWithLogger } from '../import/importScene';

it('imports one of a logger’s two files as a ready session with its laps', async () => {
  const { team, driver, kart, phone } = await teamWithLogger();
  await launch(phone);
  await press('Import');

  // Both are from today, so both come selected.
  await press('a_0042.xrz', 'checkbox');
  await choose('Driver', 'Junior driver');
  await choose('Kart', 'Kart 1');
  await press(/^Circuit: /);
  await type('Search all circuits', '7 laghi');
  await press(/7 Laghi/, 'radio');
  await press('Import 1 run');

  await screen.findByText('Ready');
  expect(screen.getByLabelText('Import of a_0041.xrz')).toHaveAccessibilityValue({ now: 100 });
  await press('a_0041.xrz');
  expect(await screen.findByRole('checkbox', { name: /^Lap 4, 52\.310/ })).toBeOnTheScreen();
  expect(screen.getByText('Ready')).toBeOnTheScreen();
  expect((await team.records()).list('session')).toMatchObject([
    { fileName: 'a_0041.xrz', driverId: driver.id, vehicleId: kart.id },
  ]);
});
