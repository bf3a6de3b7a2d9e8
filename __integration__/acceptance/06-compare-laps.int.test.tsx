import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../../test/app';
import {
  analyse,
  dragCursorTo,
  firstRun,
  openSessions,
  readout,
  secondRun,
  teamWithRuns,
} from '../analysis/analysisScene';

it('ends the delta trace of a 52.900 against a 52.310 at +0.590 s', async () => {
  await openSessions(await teamWithRuns(firstRun, secondRun));
  await press(/52\.310/);

  await analyse(3, 4);
  dragCursorTo(1);

  expect(screen.getByText('Lap 3 ends at +0.590 s')).toBeOnTheScreen();
  await waitFor(() => expect(readout('Delta at the cursor, Lap 3')).toBe('+0.590'));
});
