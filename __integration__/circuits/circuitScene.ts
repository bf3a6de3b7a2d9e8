import { screen, waitFor } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { writeXrk } from '../../dev/formatWriters/writeXrk';
import { simulateRun } from '../../dev/simulator/simulateRun';
import { giveSize, launchOnTab } from '../../test/app';
import { aCustomCircuit } from '../../test/builders';
import { startTeamWithKart } from '../../test/startTeam';
import { anOval, courseRound } from '../../test/tracks';

/** Clockwise from halfway up its western straight, far from any listed circuit. */
export const OVAL = courseRound(anOval());

export function anOvalRun(options = {}) {
  const run = simulateRun({ lapTimesMs: [25_400, 25_100], loop: OVAL.path, ...options });
  return { name: 'oval.xrk', bytes: writeXrk(run) };
}

/** A team with one driver and one kart. */
export async function startScene() {
  const team = await startTeamWithKart();

  return {
    ...team,
    addClubTrack: () => team.add('circuit', aCustomCircuit()),
    drive: (circuitId, file) => team.importRun(file, { circuitId }),

    /** Waits until the server's records of this kind look like `expected`, and gives them. */
    expectOnServer: (kind, expected) =>
      waitFor(async () => {
        const records = (await team.records()).list(kind);
        expect(records).toMatchObject(expected);
        return records;
      }),

    /** Starts the app on a phone of this role, goes to Circuits, and gives the phone. */
    async openAs(role, phoneState = {}) {
      return launchOnTab(Object.assign(await team.phoneOf(role), phoneState), 'Circuits');
    },
  };
}

/** Taps a map that is 300 dp square. */
export async function tapMap(x, y) {
  await giveSize('map', { width: 300, height: 300 });
  await screen.findByRole('img');
  fireGestureHandler(getByGestureTestId('map-tap'), [{ state: State.ACTIVE, x, y }]);
}
