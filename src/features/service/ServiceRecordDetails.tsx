import type { ReactElement } from 'react';
import { Fact, RowGroup, Section } from '../../components/ui';
import { formatDayAndClock } from '../../helpers/format';
import { useMachineName, type ServiceEntry } from '../../hooks/service/useService';
import { Attachments } from '../files/Attachments';
import { DeleteButton } from '../garage/DeleteButton';
import { NotesFact } from '../garage/NotesFact';
import { SyncedBody } from '../garage/SyncedBody';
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
        question="Delete this record?"
        consequence={`Its files are deleted too. ${record.item} then counts from its latest remaining record, if it has one.`}
      />
    </SyncedBody>
  );
}
