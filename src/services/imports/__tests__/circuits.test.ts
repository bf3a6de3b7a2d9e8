import { SIMULATED_CIRCUIT_ID } from '../../../../dev/simulator/track';
import { aCustomCircuit } from '../../../../test/builders';
import { openPaddock } from '../../../../test/paddock/openPaddock';
import { bundledCircuits } from '../../../circuits/bundledCircuits';
import { distanceBetweenM } from '../../../telemetry/geo';
import { decodeLapSamples } from '../../../telemetry/laps/lapFile';
import { moveStartLine } from '../../../telemetry/layouts/editCourse';
import { aRecording, asCsv, asXrz, HEAT, importer, NEXT_HEAT, UNLISTED_LOOP } from './importing';

const ELSEWHERE = bundledCircuits().find(({ name }) => name === 'Forest Edge Kart Club');
const PHONE_ELSEWHERE = { phonePosition: ELSEWHERE.centre };
const UNLISTED = asXrz(aRecording({ loop: UNLISTED_LOOP }));
const INDOORS = asXrz({ ...aRecording(), gps: null });

let owner, queue;
beforeEach(async () => {
  const paddock = await openPaddock();
  owner = paddock.owner;
  queue = importer(paddock);
});

describe('a run’s circuit', () => {
  it('is found from its GPS, wherever the phone is', async () => {
    await queue.pick(HEAT, {}, PHONE_ELSEWHERE);

    expect(queue.session.circuitId).toBe(SIMULATED_CIRCUIT_ID);
  });

  it('is the user’s choice, wherever its GPS is', async () => {
    await queue.pick(HEAT, { circuitId: ELSEWHERE.id });

    expect(queue.session.circuitId).toBe(ELSEWHERE.id);
  });

  it('is where the logger lists it when it has no GPS', async () => {
    const logger = await queue.addLogger([{ ...INDOORS, position: ELSEWHERE.centre }], 'mychron');

    await queue.importAllFrom(logger);

    expect(queue.session.circuitId).toBe(ELSEWHERE.id);
  });

  it('is the phone’s when nothing else gives a position', async () => {
    await queue.pick(INDOORS, {}, PHONE_ELSEWHERE);

    expect(queue.session.circuitId).toBe(ELSEWHERE.id);
  });

  it('is asked for at an unlisted track, even with the phone at a listed one', async () => {
    await queue.pick(UNLISTED, {}, PHONE_ELSEWHERE);

    expect(queue.question).toEqual({ kind: 'circuit', isUnlisted: true });
  });

  it('is asked for when location is denied', async () => {
    await queue.pick(HEAT, {}, null);

    expect(queue.question).toEqual({ kind: 'circuit', isUnlisted: false });
  });

  it('is taken without another word once the team has added it', async () => {
    await queue.pick(UNLISTED);

    const circuit = await owner.save('circuit', aCustomCircuit({ centre: queue.job.facts.centre }));
    await queue.idle();

    expect(queue.session.circuitId).toBe(circuit.id);
  });
});

describe('after a first run at a circuit', () => {
  let layout;
  beforeEach(async () => {
    await queue.pick(HEAT);
    layout = owner.records.get('layout', queue.session.layoutId);
  });

  it('the same course shares its layout', async () => {
    await queue.pick(NEXT_HEAT);

    expect(queue.session.layoutId).toBe(layout.id);
  });

  it('the reversed course becomes another layout', async () => {
    const startedAt = new Date('2026-06-01T09:00:00Z');

    await queue.pick(asXrz(aRecording({ reversed: true, startedAt })));

    expect(owner.records.list('layout')).toHaveLength(2);
  });

  it('a file that waits for its assignment isn’t read a second time', async () => {
    await owner.data.imports.addFile(NEXT_HEAT).then(queue.idle);
    const read = jest.spyOn(owner.phone.services.files, 'read');

    await queue.pick(NEXT_HEAT);

    expect(queue.job.stage).toBe('upload');
    expect(read).not.toHaveBeenCalled();
  });

  it.each([
    ['found', SIMULATED_CIRCUIT_ID, null],
    ['chosen once it has been read', ELSEWHERE.id, ELSEWHERE.id],
  ])(
    'a file without lap marks is timed at the line of the circuit %s',
    async (_, circuitId, chosenId) => {
      const moved = await owner.save('layout', {
        ...layout,
        circuitId,
        ...moveStartLine(layout, layout.corners[3]),
      });
      const recording = aRecording({ startedAt: new Date('2026-06-01T09:00:00Z') });
      const file = asCsv({ ...recording, loggerLaps: [] });
      await owner.data.imports.addFile(file).then(queue.idle);

      await queue.pick(file, { circuitId: chosenId });

      const lap = owner.records
        .where('lap', 'sessionId', queue.session.id)
        .find(({ valid }) => valid);
      const { lat, lon } = decodeLapSamples(await owner.data.files.read(lap.sampleKey));
      expect(distanceBetweenM({ lat: lat[0], lon: lon[0] }, moved.startLine)).toBeLessThan(5);
    },
  );
});
