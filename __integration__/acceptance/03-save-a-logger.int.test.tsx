import { screen } from '@testing-library/react-native';
import { launch, press, type } from '../../test/app';
import { startLogger, startTeam } from '../../test/startTeam';

it('lists a logger with its serial once the wizard is complete', async () => {
  const team = await startTeam();
  const phone = await team.phoneOf('mechanic');
  await startLogger(phone);
  await launch(phone);

  await press('Import');
  await press('Add logger');
  await press('Other Wi-Fi logger');
  await press('Find logger');
  expect(await screen.findByText('KL-204817')).toBeOnTheScreen();
  expect(screen.getByText('2.4.1')).toBeOnTheScreen();
  await type('Name', 'Kart 1 logger');
  await press('Save logger');

  expect(await screen.findByText(/Serial KL-204817/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Connect to Kart 1 logger' })).toBeOnTheScreen();
});
