import type { ReactElement } from 'react';
import { Card, Pill } from '../../components/ui';
import { useSessionDelivery } from '../../hooks/imports/useSessionDelivery';
import { sessionStatusWording } from './sessionStatusWording';
import { StatusLine } from './StatusLine';

export function SessionStatusPill({ sessionId }: { sessionId: string }): ReactElement {
  const { label, tone } = sessionStatusWording(useSessionDelivery(sessionId));
  return <Pill label={label} tone={tone} />;
}

/** What a session waits for before the team has it. Nothing once it is ready. */
export function SessionStatusNotice({ sessionId }: { sessionId: string }): ReactElement | null {
  const delivery = useSessionDelivery(sessionId);
  const status = sessionStatusWording(delivery);
  if (status.message === null) return null;

  const fraction = delivery.isOffline ? null : delivery.uploadedFraction;
  return (
    <Card>
      <StatusLine status={status} fraction={fraction} barLabel="Upload" />
    </Card>
  );
}
