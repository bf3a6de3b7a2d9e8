import { isToday } from 'date-fns/isToday';
import { MAX_FILE_BYTES } from '../../../../domain/files';
import type { Tone } from '../../../components/ui';
import { formatDayAndClock, formatFileSize, joinFacts } from '../../../helpers/format';
import type { ListedFile } from '../../../hooks/loggers/useLoggerFiles';
import type { ImportJob } from '../../../services/imports/importJob';
import type { LoggerFile } from '../../../services/loggers/loggerClient';
import { lapsSummary } from '../jobs/jobWording';
import { previewOfJob, previewOfLoggerFile, type RunPreview } from '../runPreview';

interface Flag {
  label: string;
  tone: Tone;
}

/** A row of the list that files are chosen from. */
export interface OfferedFile<Item> {
  item: Item;
  key: string;
  name: string;
  subtitle: string;
  flag: Flag;
  isSelectable: boolean;
  comesSelected: boolean;
  run: RunPreview;
}

const NEW: Flag = { label: 'New', tone: 'accent' };

function flagOf({ file, isImported }: ListedFile): Flag {
  if (isImported) return { label: 'Already imported', tone: 'gain' };
  if (file.size > MAX_FILE_BYTES) return { label: 'Over the 25 MB limit', tone: 'loss' };
  return file.size === 0 ? { label: 'Empty', tone: 'soft' } : NEW;
}

export function offerLoggerFile(listed: ListedFile): OfferedFile<LoggerFile> {
  const { name, date, size } = listed.file;
  const flag = flagOf(listed);
  return {
    item: listed.file,
    key: `${name} ${date}`,
    name,
    subtitle: joinFacts(formatDayAndClock(date), formatFileSize(size)),
    flag,
    isSelectable: flag === NEW,
    comesSelected: isToday(date),
    run: previewOfLoggerFile(listed.file),
  };
}

export function offerPickedFile(job: ImportJob): OfferedFile<ImportJob> {
  const { facts } = job;
  const date = facts?.startedAt && formatDayAndClock(facts.startedAt);
  const laps = facts ? lapsSummary(facts) : 'Reading…';
  return {
    item: job,
    key: job.id,
    name: job.fileName,
    subtitle: `${joinFacts(date, formatFileSize(job.sizeBytes))}\n${laps}`,
    flag: NEW,
    isSelectable: true,
    comesSelected: true,
    run: previewOfJob(job),
  };
}
