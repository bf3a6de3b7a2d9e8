import type { ReactElement } from 'react';
import { Fact, RowGroup } from '../../components/ui';
import type { EquipmentEntry } from '../../services/garage/inventory';
import { DeleteButton } from './DeleteButton';
import { Figures } from './Figures';
import { NotesFact } from './NotesFact';
import { SessionRows } from './SessionRows';
import { SyncedBody } from './SyncedBody';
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
        <SessionRows
          sessions={tyreUse.sessions}
          whenEmpty="A session counts here when its setup names this tyre set, under More."
        />
      )}
      <DeleteButton
        target={{ kind: 'equipment', id: equipment.id }}
        label="Delete equipment"
        question={`Delete ${equipment.name}?`}
        consequence="It is deleted for the whole team. Setups and sessions stay."
      />
    </SyncedBody>
  );
}
