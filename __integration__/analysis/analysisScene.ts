import { screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { sampleFiles } from '../../dev/sampleFiles';
import { giveSize, launchOnTab, press } from '../../test/app';
import { startTeamWithKart } from '../../test/startTeam';

const WIDTH = 354;

/** In the first run lap 3 is a 52.900 and lap 4 a 52.310. The second run's lap 4 is a 51.800. */
export const [firstRun, secondRun] = sampleFiles(new Date('2026-06-15T12:00:00Z'));

/** A team whose one driver has driven these runs. */
export async function teamWithRuns(...files) {
  const team = await startTeamWithKart();
  const sessions = [];
  for (const file of files) sessions.push(await team.importRun(file));
  return { ...team, sessions };
}

export async function openSessions(team, role = 'coach') {
  return launchOnTab(await team.phoneOf(role), 'Sessions');
}

export const layOut = (testId) => giveSize(testId, { width: WIDTH, height: 240 });

/** Goes from a session's laps to Analysis, with the charts and the map drawn. */
export async function analyse(...lapNumbers) {
  for (const number of lapNumbers) await press(new RegExp(`^Lap ${number},`), 'checkbox');
  await press(lapNumbers.length > 1 ? 'Compare laps' : 'Analyse lap');
  await layOut('charts');
  await layOut('map');
  await screen.findAllByRole('img', { name: / chart$/ });
  await screen.findByRole('img', { name: /^Map of / });
}

export const findReference = (text) =>
  screen.findByRole('button', { name: new RegExp(`^Reference: ${text}`) });

/** Drags a finger to this share of the charts' width. */
export function dragCursorTo(share) {
  fireGestureHandler(getByGestureTestId('chart-drag'), [{ x: WIDTH / 2 }, { x: share * WIDTH }]);
}

/** Text that Reanimated writes, past React. */
export const readout = (label) => screen.getByLabelText(label).props.jestAnimatedProps.value.text;
