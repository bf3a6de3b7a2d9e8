import type { ReactElement } from 'react';
import { Fact, NotesFact, RowGroup, Section } from '../../components/ui';
import { formatDayAndClock } from '../../helpers/format';
import { useMachineName, type ServiceEntry } from '../../hooks/garage/useServiceLog';
import { Attachments } from '../files/Attachments';
import { DeleteButton } from '../shell/DeleteButton';
import { SyncedBody } from '../shell/SyncedBody';
import { intervalText } from './serviceWording';

export function ServiceRecordDetails({ record, machine }: ServiceEntry): ReactElement {
  const machineName = useMachineName(machine) ?? '';
  return (
    <SyncedBody>
      <RowGroup>
        <Fact label={machine.kind === 'vehicle' ? 'Kart' : 'Engine'} value={machineName} />
        <Fact label="Done" value={formatDayAndClock(record.doneAt)} />
        <Fact label="Due again" value={intervalText(record)} />
        {record.notes !== '' && <NotesFact notes={record.notes} />}
      </RowGroup>
      <Section title="Files">
        <Attachments ownerType="serviceRecord" ownerId={record.id} />
      </Section>
      <DeleteButton
        target={{ kind: 'serviceRecord', id: record.id }}
        label="Delete record"
        title="Delete this record?"
        message={`Its files are deleted too. ${record.item} then counts from its latest remaining record, if it has one.`}
      />
    </SyncedBody>
  );
}
