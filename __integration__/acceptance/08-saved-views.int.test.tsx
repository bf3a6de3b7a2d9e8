import { screen } from '@testing-library/react-native';
import { choose, press, type } from '../../test/app';
import {
  analyse,
  firstRun,
  openSessions,
  secondRun,
  teamWithRuns,
} from '../analysis/analysisScene';

it('applies a saved view with speed and rpm as "Power" to another session', async () => {
  await openSessions(await teamWithRuns(firstRun, secondRun), 'driver');
  await press(/52\.310/);
  await analyse(3, 4);

  await press('View: Standard');
  await press('New view');
  await type('View name', 'Engine');
  await press('Edit Speed');
  await choose('Paired with', 'RPM');
  await type('Chart title', 'Power');
  await press('Done');
  await press('Save view');
  await screen.findByRole('button', { name: 'View: Engine' });
  await press('Back');
  await press('Back');
  await press(/51\.800/);
  await analyse(2);

  expect(screen.getByRole('button', { name: 'View: Engine' })).toBeOnTheScreen();
  expect(screen.getByRole('img', { name: 'Power chart' })).toBeOnTheScreen();
  expect(screen.getByText('Speed (km/h) on the left')).toBeOnTheScreen();
  expect(screen.getByText('RPM on the right, shaded')).toBeOnTheScreen();
});
