import { writePlainCsv } from '../../../../dev/formatWriters/writePlainCsv';
import { writeXrz } from '../../../../dev/formatWriters/writeXrz';
import { simulateRun } from '../../../../dev/simulator/simulateRun';
import { simulatedLoop } from '../../../../dev/simulator/track';
import { startHttpLogger } from '../../../../dev/standIns/loggers/httpLogger';
import { startMyChron } from '../../../../dev/standIns/loggers/myChron';
import { nodeSockets } from '../../../../dev/standIns/loggers/nodeSockets';
import { aLogger } from '../../../../test/builders';
import { loggerAccess } from '../../loggers/loggerAccess';
import { questionOf } from '../questions';

const LAP_TIMES_MS = [53_000, 52_310];
export const STARTED_AT = '2026-06-14T09:30:00.000Z';
export const UNLISTED_LOOP = simulatedLoop().map(([lat, lon]) => [lat, lon - 30]);

export const aRecording = (options = {}) =>
  simulateRun({ lapTimesMs: LAP_TIMES_MS, startedAt: new Date(STARTED_AT), ...options });
export const asXrz = (recording, name = 'a_0001.xrz') => ({
  name,
  date: recording.startedAt.toISOString(),
  bytes: writeXrz(recording),
});
export const asCsv = (recording) => ({
  name: 'heat.csv',
  date: STARTED_AT,
  bytes: writePlainCsv(recording),
});

export const HEAT = asXrz(aRecording());
export const NEXT_HEAT = asXrz(
  aRecording({ lapTimesMs: [52_700, 51_800], startedAt: new Date('2026-06-14T10:45:00Z') }),
  'a_0002.xrz',
);

const running = [];
afterEach(() => Promise.all(running.splice(0).map((stop) => stop())));

/** The import queue on a member's phone. Runs go to the paddock's driver and kart unless told otherwise. */
export function importer(paddock, member = paddock.owner) {
  const assignment = (fields) => ({
    driverId: paddock.driver.id,
    vehicleId: paddock.kart.id,
    engineId: null,
    setupId: null,
    circuitId: null,
    ...fields,
  });

  const queue = {
    assignment,
    get jobs() {
      return member.data.imports.state.getState();
    },
    get job() {
      return queue.jobs.at(-1);
    },
    get question() {
      return questionOf(member.records, queue.job);
    },
    get session() {
      return member.records.get('session', queue.job.sessionId);
    },
    idle: () => member.data.imports.idle(),
    sync: () => member.sync().then(queue.idle),
    answer: (answers) => member.data.imports.answer(queue.job.id, answers).then(queue.idle),
    retry: () => queue.answer({}),
    discard: () => member.data.imports.discard(queue.job.id),

    async pick(file, fields = {}, detection = { phonePosition: null }) {
      await member.data.imports.addFile(file);
      await queue.answer({ assignment: assignment(fields), detection });
    },

    /** Starts a stand-in logger within the phone's reach, and saves it. */
    async addLogger(files, kind = 'http') {
      const logger = await (kind === 'http' ? startHttpLogger : startMyChron)({ files });
      running.push(logger.stop);
      member.phone.loggers = loggerAccess({ fetch, sockets: nodeSockets, defaultAddresses: {} });
      const { address, serial } = logger;
      return { ...logger, ...(await member.save('logger', aLogger({ kind, address, serial }))) };
    },

    /** Selects all that the logger lists, and imports it. */
    async importAllFrom(logger, fields = {}) {
      await member.data.imports.addLoggerFiles({
        loggerId: logger.id,
        files: await member.phone.loggers.clientFor(logger).listFiles(),
        assignment: assignment(fields),
        detection: { phonePosition: null },
      });
      await queue.idle();
    },
  };
  return queue;
}
