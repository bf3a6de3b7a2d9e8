import type { ReactElement } from 'react';
import { Fact, NotesFact, RowGroup, Section } from '../../components/ui';
import type { EquipmentEntry } from '../../services/garage/inventory';
import { SessionRows } from '../sessions/SessionRows';
import { DeleteButton } from '../shell/DeleteButton';
import { SyncedBody } from '../shell/SyncedBody';
import { Figures } from './Figures';
import { formatRunningTime } from './timeWording';

export function EquipmentDetails({ equipment, tyreUse }: EquipmentEntry): ReactElement {
  return (
    <SyncedBody>
      {tyreUse && (
        <Figures
          figures={[
            { label: 'Laps', value: String(tyreUse.lapCount) },
            { label: 'Running time', value: formatRunningTime(tyreUse.runningMs) },
          ]}
        />
      )}
      <RowGroup>
        <Fact label="Kind" value={equipment.kind} />
        {equipment.notes !== '' && <NotesFact notes={equipment.notes} />}
      </RowGroup>
      {tyreUse && (
        <Section title="Sessions">
          <SessionRows
            sessions={tyreUse.sessions}
            whenEmpty="A session counts here when its setup names this tyre set, under More."
          />
        </Section>
      )}
      <DeleteButton
        target={{ kind: 'equipment', id: equipment.id }}
        label="Delete equipment"
        title={`Delete ${equipment.name}?`}
        message="It is deleted for the whole team. Setups and sessions stay."
      />
    </SyncedBody>
  );
}
