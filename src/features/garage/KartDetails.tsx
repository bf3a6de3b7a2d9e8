import type { ReactElement } from 'react';
import { Button, Fact, FailureNotice, NotesFact, Notice, RowGroup } from '../../components/ui';
import { useSaveRecords } from '../../hooks/records/useEdits';
import { useMayWrite } from '../../hooks/teams/useTeam';
import type { KartEntry } from '../../services/garage/inventory';
import { DeleteButton } from '../shell/DeleteButton';
import { SyncedBody } from '../shell/SyncedBody';
import { Figures } from './Figures';
import { kartDeletionMessage } from './garageWording';
import { formatRunningTime } from './timeWording';

export function KartDetails(entry: KartEntry): ReactElement {
  const { kart, sessionCount, runningMs } = entry;
  return (
    <SyncedBody>
      {kart.retired && (
        <Notice message="This kart is retired. It keeps its sessions, and isn’t offered for new ones." />
      )}
      <Figures
        figures={[
          { label: 'Running time', value: formatRunningTime(runningMs) },
          { label: 'Sessions', value: String(sessionCount) },
        ]}
      />
      <RowGroup>
        {kart.chassis !== '' && <Fact label="Chassis" value={kart.chassis} />}
        {kart.year !== null && <Fact label="Year" value={String(kart.year)} />}
        <Fact label="Gearbox" value={kart.hasGearbox ? 'Yes' : 'No'} />
        {kart.notes !== '' && <NotesFact notes={kart.notes} />}
      </RowGroup>
      <KartActions {...entry} />
    </SyncedBody>
  );
}

function KartActions(entry: KartEntry): ReactElement | null {
  const { kart } = entry;
  const mayWrite = useMayWrite('vehicle');
  const saving = useSaveRecords();

  function toggleRetired(): void {
    saving.mutate([{ kind: 'vehicle', record: { ...kart, retired: !kart.retired } }]);
  }

  if (!mayWrite) return null;
  return (
    <>
      <FailureNotice error={saving.error} />
      <Button
        icon={kart.retired ? 'arrow-undo-outline' : 'archive-outline'}
        label={kart.retired ? 'Return to racing' : 'Retire kart'}
        busy={saving.isPending}
        onPress={toggleRetired}
      />
      <DeleteButton
        target={{ kind: 'vehicle', id: kart.id }}
        label="Delete kart"
        title={`Delete ${kart.name}?`}
        message={kartDeletionMessage(entry)}
        instead={kart.retired ? undefined : { label: 'Retire it instead', onPress: toggleRetired }}
      />
    </>
  );
}
