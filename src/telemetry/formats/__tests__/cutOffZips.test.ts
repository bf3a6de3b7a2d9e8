import { sort } from 'd3-array';
import { writeAlfanoZip } from '../../../../dev/formatWriters/writeAlfano';
import { writeRcz } from '../../../../dev/formatWriters/writeRaceChrono';
import { neverPause } from '../../pause';
import { processRun } from '../../processRun';
import { fullLapTimesMs, LAP_TIMES_MS, read, refusalOf, rezip, run } from './files';

/** The zip with one member moved to its end, and cut off inside that member. */
function cutOffIn(zip, nameStart) {
  const reordered = Buffer.from(
    rezip(zip, (members) => sort(members, ([name]) => name.startsWith(nameStart))),
  );
  return reordered.subarray(0, reordered.indexOf(nameStart) + 90);
}

describe('an Alfano zip that is cut off', () => {
  const zip = writeAlfanoZip(run);

  it('keeps every lap time', async () => {
    expect(fullLapTimesMs(await read(cutOffIn(zip, 'LAP_2_')))).toEqual(LAP_TIMES_MS);
  });

  it('keeps the samples of its whole laps', async () => {
    const { laps } = await processRun(await read(cutOffIn(zip, 'LAP_2_')), {}, neverPause);

    expect(laps.filter(({ file }) => !file).map(({ number }) => number)).toEqual([2]);
  });

  it('is refused without its summary', async () => {
    expect(await refusalOf(cutOffIn(zip, 'SN'))).toMatch('damaged or incomplete');
  });
});

describe('an RCZ that is cut off', () => {
  const zip = writeRcz(run);

  it('keeps its laps when only a sensor is lost', async () => {
    expect(fullLapTimesMs(await read(cutOffIn(zip, 'channel2_')))).toEqual(LAP_TIMES_MS);
  });

  it('is refused when it ends in the heading of its positions', async () => {
    const cutOff = zip.subarray(0, Buffer.from(zip).indexOf('channel_1_100_0_3_1'));

    expect(await refusalOf(cutOff)).toMatch('damaged or incomplete');
  });

  it('is refused without its positions', async () => {
    expect(await refusalOf(cutOffIn(zip, 'channel_1_100_0_3_1'))).toMatch('damaged or incomplete');
  });
});
