import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { open } from '../../../../test/paddock/handovers';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { decodeLapSamples } from '../../../telemetry/laps/lapFile';
import { debriefPlan } from '../../debrief/debriefPlan';
import { sessionDetail } from '../../sessionDetail/sessionDetail';

const VERSION_1 = new Uint8Array(readFileSync(join(__dirname, 'version1.kerbline')));
const ITS_TEAM_ID = '0a0128f4-0947-44a9-886e-a5bfdc360c88';

it('opens a hand-over in format 1, with its reference lap', async () => {
  const { owner } = await openPaddock();

  const sessionId = await open(owner, VERSION_1, ITS_TEAM_ID);

  const { session, driver, setup } = sessionDetail(owner.records, sessionId);
  const { laps, reference } = debriefPlan(owner.records, session);
  const samples = decodeLapSamples(await owner.data.files.read(reference.lap.sampleKey));
  expect([driver.name, setup.gearing]).toEqual(['Junior driver', '11/82']);
  expect(laps).toMatchObject([{ timeMs: 53_100 }]);
  expect(samples.timeMs.at(-1)).toBe(52_310);
});
