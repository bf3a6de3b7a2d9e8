import type { ReactElement } from 'react';
import { Fact, RowGroup } from '../../components/ui';
import { formatCount, formatDayAndClock } from '../../helpers/format';
import type { EngineLog } from '../../services/garage/engines';
import { DeleteButton } from '../shell/DeleteButton';
import { SyncedBody } from '../shell/SyncedBody';
import { EngineRuns } from './EngineRuns';
import { Figures } from './Figures';
import { formatHours, formatRunningTime } from './timeWording';

export function EngineDetails(log: EngineLog): ReactElement {
  const { engine, hours, hasReading, runs, runsMs } = log;
  const runCount = formatCount(runs.length, 'run');
  return (
    <SyncedBody>
      <Figures figures={[{ label: 'Engine hours', value: formatHours(hours) }]} />
      <RowGroup>
        {hasReading && <Fact label="Reading" value={formatHours(engine.hours)} />}
        {hasReading && <Fact label="Entered" value={formatDayAndClock(engine.hoursReadAt)} />}
        <Fact
          label={hasReading ? `${runCount} since` : runCount}
          value={formatRunningTime(runsMs)}
        />
      </RowGroup>
      <EngineRuns {...log} />
      <DeleteButton
        target={{ kind: 'engine', id: engine.id }}
        label="Delete engine"
        title={`Delete ${engine.model}?`}
        message="Its hours, service records and files are deleted too. Its sessions stay, without an engine."
      />
    </SyncedBody>
  );
}
