import type { ReactElement } from 'react';
import {
  Button,
  FailureNotice,
  ProgressBar,
  Row,
  RowGroup,
  Section,
  Sheet,
  Text,
} from '../../components/ui';
import { useSessionDetail } from '../../hooks/sessionDetail/useSessionDetail';
import { useExportSession, useHandOver } from '../../hooks/sharing/useShareSession';
import type { ExportKind } from '../../services/export/exportSession';
import { exportOffers } from './exportOffers';

interface Props {
  sessionId: string;
  onClose: () => void;
}

export function ShareSessionSheet({ sessionId, onClose }: Props): ReactElement {
  const { data: detail } = useSessionDetail(sessionId);
  const handing = useHandOver(sessionId);
  const exporting = useExportSession(sessionId);
  const underWay = [handing, exporting].find(({ isPending }) => isPending);

  function handOver(): void {
    exporting.reset();
    handing.mutate(undefined, { onSuccess: onClose });
  }

  function exportAs(kind: ExportKind): void {
    handing.reset();
    exporting.mutate(kind, { onSuccess: onClose });
  }

  return (
    <Sheet title="Share session" onClose={onClose}>
      <Text color="soft">
        A team-mate can study this run at once, with no internet. Send it by AirDrop, Quick Share or
        any app that takes a file.
      </Text>
      <Button
        variant="filled"
        icon="people-outline"
        label="Hand over to a team-mate"
        busy={handing.isPending}
        disabled={exporting.isPending}
        onPress={handOver}
      />
      {underWay && <ProgressBar label="Preparing the file" fraction={underWay.fractionDone} />}
      <FailureNotice error={handing.error ?? exporting.error} />
      {detail && (
        <Section title="Export">
          <RowGroup>
            {exportOffers(detail).map(({ kind, ...row }) => (
              <Row key={kind} {...row} onPress={underWay ? undefined : () => exportAs(kind)} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Sheet>
  );
}
