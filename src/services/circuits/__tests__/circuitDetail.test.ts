import { aCustomCircuit, aDriver, aLap, aSession } from '../../../../test/builders';
import { full, fullFromOtherPhone, short } from '../../../../test/layouts';
import { recordsWith } from '../../../../test/recordsWith';
import { circuitDetail } from '../circuitDetail';

const club = aCustomCircuit();
const junior = aDriver({ name: 'Junior driver' });
const senior = aDriver({ name: 'Senior driver' });

function aRunOf(driver, layout, timeMs, valid = true) {
  const session = aSession({ circuitId: club.id, driverId: driver.id, layoutId: layout?.id });
  return { session, lap: aLap({ sessionId: session.id, timeMs, valid }) };
}

function detailWith(...runs) {
  const records = recordsWith({
    circuit: [club],
    driver: [junior, senior],
    layout: [full, fullFromOtherPhone, short].map((layout) => ({ ...layout, circuitId: club.id })),
    session: runs.map(({ session }) => session),
    lap: runs.map(({ lap }) => lap),
  });
  return circuitDetail(records, club.id);
}

const bestsOf = ({ bests }) => bests.map(({ driver, lap }) => [driver.name, lap.timeMs]);

it('ranks each driver’s best valid lap on a layout', () => {
  const { layouts } = detailWith(
    aRunOf(junior, full, 53_000),
    aRunOf(junior, fullFromOtherPhone, 52_000),
    aRunOf(junior, full, 45_000, false),
    aRunOf(senior, full, 51_000),
  );

  expect(bestsOf(layouts[0])).toEqual([
    ['Senior driver', 51_000],
    ['Junior driver', 52_000],
  ]);
});

it('keeps the bests of a shorter layout apart', () => {
  const { layouts } = detailWith(aRunOf(junior, full, 52_000), aRunOf(junior, short, 35_000));

  expect(layouts.map(bestsOf)).toEqual([[['Junior driver', 52_000]], [['Junior driver', 35_000]]]);
});

it('keeps the laps of a run without GPS off every layout', () => {
  const { layouts, withoutLayout } = detailWith(aRunOf(junior, null, 40_000));

  expect([...layouts, withoutLayout].map(bestsOf)).toEqual([[], [], [['Junior driver', 40_000]]]);
});

it('has nothing for a deleted circuit', () => {
  expect(circuitDetail(recordsWith({}), club.id)).toBeNull();
});
