import { randomUUID } from 'node:crypto';
import { aLap, aLayout, aSession } from '../../../../test/builders';
import { recordsOf } from '../../records/snapshot';
import { debriefPlan } from '../debriefPlan';

const layout = aLayout();
const session = aSession({ layoutId: layout.id });
const earlier = aSession({ layoutId: layout.id, driverId: session.driverId });

const lapOf = ({ id }, fields = {}) => ({
  kind: 'lap',
  record: aLap({ sessionId: id, sampleKey: randomUUID(), ...fields }),
});

function planWith(...records) {
  const sessions = [session, earlier].map((record) => ({ kind: 'session', record }));
  return debriefPlan(
    recordsOf([{ kind: 'layout', record: layout }, ...sessions, ...records]),
    session,
  );
}

it('holds the valid laps against the driver’s best', () => {
  const [valid, best] = [lapOf(session), lapOf(earlier, { timeMs: 51_000 })];

  expect(planWith(valid, lapOf(session, { valid: false }), best)).toMatchObject({
    laps: [valid.record],
    reference: { lap: best.record },
    sameSurfaceReference: null,
  });
});

it('offers a second reference when the best lap was set on another surface', () => {
  const wetLap = lapOf(session, { timeMs: 60_000 });
  const wet = { kind: 'conditions', record: { id: session.id, surface: 'wet' } };

  expect(planWith(wet, wetLap, lapOf(earlier)).sameSurfaceReference.lap).toEqual(wetLap.record);
});

it('has nothing to compare in a run of only an out-lap', () => {
  expect(planWith(lapOf(session, { kind: 'out' }))).toBe('noLaps');
});

it('blames the GPS when timed laps have no samples', () => {
  expect(planWith(lapOf(session, { sampleKey: null }))).toBe('noGps');
});

it('has no reference when the driver has no valid lap on the layout', () => {
  expect(planWith(lapOf(session, { valid: false }))).toBe('noReference');
});

it('has no lap to debrief when only another session has a valid one', () => {
  expect(planWith(lapOf(session, { valid: false }), lapOf(earlier))).toBe('noValidLap');
});
