import { formatCount, formatDayAndClock, formatLapTime, joinFacts } from '../../../helpers/format';
import type { JobDetails } from '../../../hooks/imports/useImportJobs';
import type { Delivery } from '../../../hooks/imports/useSessionDelivery';
import type { ImportJob, RunFacts, Stage } from '../../../services/imports/importJob';
import type { Question } from '../../../services/imports/questions';
import { previewOfJob } from '../runPreview';
import { sessionStatusWording, type StatusWording } from '../sessionStatusWording';

interface JobState {
  job: ImportJob;
  question: Question | null;
  /** How far its download or reading is. Null while neither is under way. */
  stepFraction: number | null;
  delivery: Delivery;
}

function asking(label: string, message: string): StatusWording {
  return { label, message, tone: 'warning' };
}

function questionWording(question: Question, { assignment, facts }: ImportJob): StatusWording {
  switch (question.kind) {
    case 'assignment':
      return assignment
        ? asking('Needs a driver and kart', 'The driver or kart that it had has been deleted.')
        : asking('Needs a driver and kart', 'Say whose run this is to finish the import.');
    case 'date':
      return asking('Needs a date', 'This file doesn’t say when it was recorded.');
    case 'overlap':
      return asking(
        'Same run twice?',
        `This kart has a session with the same time or laps: ${question.other.fileName} (${formatDayAndClock(question.other.startedAt)}). Importing both counts the run twice.`,
      );
    case 'circuit':
      if (question.isUnlisted) {
        const how = facts?.course ? 'from the run’s own path' : 'by name';
        return asking('Needs a circuit', `This track isn’t listed. Add it ${how}.`);
      }
      return facts?.centre
        ? asking('Needs a circuit', 'Say where this run was driven.')
        : asking('Needs a circuit', 'This file has no GPS to find the circuit by.');
  }
}

export function jobStatus({ job, question, stepFraction, delivery }: JobState): StatusWording {
  if (job.failure) return { label: 'Failed', tone: 'loss', message: job.failure.message };
  if (question) return questionWording(question, job);
  if (job.stage === 'duplicate')
    return {
      label: 'Already imported',
      tone: 'gain',
      message: 'This file is a session already, so nothing has changed.',
    };
  if (job.stage === 'upload' || job.stage === 'ready') return sessionStatusWording(delivery);
  if (stepFraction === null) return { label: 'Queued', tone: 'soft', message: null };
  return { label: job.stage === 'read' ? 'Reading' : 'Downloading', tone: 'accent', message: null };
}

/** One bar for the whole way, with an equal part for each step. Null where a bar says nothing. */
export function jobFraction({ job, question, stepFraction, delivery }: JobState): number | null {
  if (job.failure || question || job.stage === 'duplicate') return null;
  if (job.stage === 'ready') return 1;

  const steps: Stage[] = job.source ? ['download', 'read', 'upload'] : ['read', 'upload'];
  const ofStep = job.stage === 'upload' ? (delivery.uploadedFraction ?? 1) : (stepFraction ?? 0);
  return (steps.indexOf(job.stage) + ofStep) / steps.length;
}

/** "7 laps, best 41.570". */
export function lapsSummary({ fullLapTimesMs, bestLapMs }: RunFacts): string {
  if (fullLapTimesMs.length === 0) return 'No full lap';
  const laps = formatCount(fullLapTimesMs.length, 'lap');
  return bestLapMs === null ? laps : `${laps}, best ${formatLapTime(bestLapMs)}`;
}

export function jobSubtitle(job: ImportJob, { driverName, circuitName }: JobDetails): string {
  const { startedAt } = previewOfJob(job);
  const whenAndWho = joinFacts(startedAt && formatDayAndClock(startedAt), driverName);
  return [whenAndWho, circuitName, job.facts && lapsSummary(job.facts)].filter(Boolean).join('\n');
}
