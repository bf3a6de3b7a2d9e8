import { newJob } from '../../../../services/imports/importJob';
import { jobFraction, jobStatus, lapsSummary } from '../jobWording';

const SENT = { isLocalCopy: false, isPending: false, uploadedFraction: null, isOffline: false };
const HALF_SENT = { ...SENT, isPending: true, uploadedFraction: 0.5 };

function stateOf({ stage, failure = null, stepFraction = null, delivery = SENT }) {
  const job = { ...newJob('job', 'a_0001.xrz', 1000, stage), source: {}, failure };
  return { job, question: null, stepFraction, delivery };
}

it.each([
  ['Queued', { stage: 'download' }],
  ['Downloading', { stage: 'download', stepFraction: 0 }],
  ['Reading', { stage: 'read', stepFraction: 0.5 }],
  ['Uploading', { stage: 'upload', delivery: HALF_SENT }],
  ['Waiting for internet', { stage: 'upload', delivery: { ...HALF_SENT, isOffline: true } }],
  ['Ready', { stage: 'ready' }],
  ['Already imported', { stage: 'duplicate' }],
  ['Failed', { stage: 'download', failure: { message: 'The logger stopped.' } }],
])('says “%s” of an import in that state', (label, state) => {
  expect(jobStatus(stateOf(state)).label).toBe(label);
});

it('fills one bar through downloading, reading and uploading', () => {
  const states = [
    { stage: 'download' },
    { stage: 'download', stepFraction: 0.5 },
    { stage: 'read', stepFraction: 0.5 },
    { stage: 'upload', delivery: HALF_SENT },
    { stage: 'ready' },
  ];

  expect(states.map(stateOf).map(jobFraction)).toEqual([0, 1 / 6, 1 / 2, 5 / 6, 1]);
});

it('says so when a run has no full lap', () => {
  expect(lapsSummary({ fullLapTimesMs: [], bestLapMs: null })).toBe('No full lap');
});
