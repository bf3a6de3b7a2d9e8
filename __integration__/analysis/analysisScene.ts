import { fireEvent, screen } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { sampleFiles } from '../../dev/sampleFiles';
import { launch, openTab, press } from '../../test/app';
import { aDriver, aKart } from '../../test/builders';
import { startTeam } from '../../test/startTeam';

const WIDTH = 354;

/** In the first run lap 3 is a 52.900 and lap 4 a 52.310. The second run's lap 4 is a 51.800. */
export const [firstRun, secondRun] = sampleFiles(new Date('2026-06-15T12:00:00Z'));

/** A team whose one driver has driven these runs. */
export async function teamWithRuns(...files) {
  const team = await startTeam();
  const { id: driverId } = await team.add('driver', aDriver());
  const { id: vehicleId } = await team.add('vehicle', aKart());
  const sessions = [];
  for (const file of files) sessions.push(await team.importRun(file, { driverId, vehicleId }));
  return { ...team, vehicleId, sessions };
}

export async function openSessions(team, role = 'coach') {
  const phone = await team.phoneOf(role);
  await launch(phone);
  await openTab('Sessions');
  return phone;
}

/** Jest lays nothing out, and charts and maps wait to learn their size. */
export async function layOut(testId) {
  const layout = { width: WIDTH, height: 240 };
  fireEvent(await screen.findByTestId(testId), 'layout', { nativeEvent: { layout } });
}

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
