import { press } from '../../test/app';
import {
  analyse,
  findReference,
  firstRun,
  openSessions,
  secondRun,
  teamWithRuns,
} from '../analysis/analysisScene';

it('holds a lap against the best of 51.800, and the next best once that is invalid', async () => {
  await openSessions(await teamWithRuns(firstRun, secondRun));
  await press(/52\.310/);
  await analyse(3);
  expect(await findReference('51.800')).toHaveTextContent(/51\.800/);

  await press('Back');
  await press('Back');
  await press(/51\.800/);
  await press('Lap 4 is valid', 'switch');
  await press('Back');
  await press(/52\.310/);
  await analyse(3);

  expect(await findReference('52.050')).toHaveTextContent(/52\.050/);
});
