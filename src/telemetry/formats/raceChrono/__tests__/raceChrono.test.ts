import { strToU8 } from 'fflate';
import { writeRaceChronoCsv, writeRcz } from '../../../../../dev/formatWriters/writeRaceChrono';
import {
  fullLapTimesMs,
  LAP_TIMES_MS,
  lapKinds,
  read,
  refusalOf,
  rezip,
  run,
  topSpeedKmh,
} from '../../__tests__/files';

const rcz = writeRcz(run);
const fixCount = run.gps.timeMs.length;
const isGps = (name) => name.startsWith('channel_1_100');
const fixesOf = (bytes, from, to) =>
  bytes.subarray((from * bytes.length) / fixCount, (to * bytes.length) / fixCount);

it('reads the same from versions 2 and 3 of the CSV', async () => {
  expect(await read(writeRaceChronoCsv(run, 2))).toEqual(await read(writeRaceChronoCsv(run, 3)));
});

describe('an RCZ', () => {
  it('has an out-lap before its first lap, and an in-lap for the one without a finish', async () => {
    expect(lapKinds(await read(rcz))).toEqual(['out', 'full', 'full', 'full', 'in']);
  });

  it('lists every lap when it has the fixes of only one', async () => {
    const oneLap = rezip(rcz, (members) =>
      members.map(([name, bytes]) => [name, isGps(name) ? fixesOf(bytes, 1200, 1700) : bytes]),
    );

    expect(fullLapTimesMs(await read(oneLap))).toEqual(LAP_TIMES_MS);
  });

  it('takes its fixes from the main receiver', async () => {
    const withPhoneGps = rezip(rcz, (members) => [
      ['channel_1_50_0_3_1', new Uint8Array(80)],
      ...members,
    ]);

    expect(topSpeedKmh(await read(withPhoneGps))).toBeCloseTo(topSpeedKmh(run), 1);
  });

  it('joins fixes that go on in a folder', async () => {
    const inTwoParts = rezip(rcz, (members) =>
      members.flatMap(([name, bytes]) =>
        isGps(name)
          ? [
              [`resume_1/${name}`, fixesOf(bytes, 900, fixCount)],
              [name, fixesOf(bytes, 0, 900)],
            ]
          : [[name, bytes]],
      ),
    );

    expect((await read(inTwoParts)).gps.timeMs).toHaveLength(fixCount);
  });

  it('is refused when its lap list is unreadable', async () => {
    const broken = rezip(rcz, (members) => [...members, ['session.json', strToU8('{"laps":[{')]]);

    expect(await refusalOf(broken)).toMatch('damaged');
  });
});
