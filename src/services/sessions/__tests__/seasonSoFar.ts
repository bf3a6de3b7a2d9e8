import {
  aCustomCircuit,
  aDriver,
  aKart,
  aLap,
  aLayout,
  aSession,
  aSetup,
} from '../../../../test/builders';
import { anOval, courseRound } from '../../../../test/tracks';
import { recordsOf } from '../../records/snapshot';

/** An hour of a day in June 2026, by the phone's clock. */
export const june = (day, hour = 12) => new Date(2026, 5, day, hour);

/** A driver, a kart and a circuit, to which a test adds runs. Each is a day after the last. */
export function seasonSoFar() {
  const tagged = [];
  function add(kind, record) {
    tagged.push({ kind, record });
    return record;
  }

  const driver = add('driver', aDriver());
  const kart = add('vehicle', aKart());
  const setup = add('setup', aSetup({ vehicleId: kart.id, version: 1, rearWidthMm: 1390 }));
  const circuit = add('circuit', aCustomCircuit());
  const addLayout = (straightM, fields) =>
    add('layout', aLayout({ circuitId: circuit.id, ...courseRound(anOval(straightM)), ...fields }));
  const layout = addLayout(200);
  let day = 0;

  function drive(bestMs, { surface, ...fields } = {}) {
    const session = aSession({
      driverId: driver.id,
      vehicleId: kart.id,
      setupId: setup.id,
      circuitId: circuit.id,
      layoutId: layout.id,
      startedAt: june(++day).toISOString(),
      ...fields,
    });
    if (bestMs) add('lap', aLap({ sessionId: session.id, timeMs: bestMs }));
    if (surface) add('conditions', { id: session.id, surface });
    return add('session', session);
  }

  return { driver, kart, setup, circuit, add, addLayout, drive, records: () => recordsOf(tagged) };
}
