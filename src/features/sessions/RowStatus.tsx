import type { ReactElement } from 'react';
import { Pill, Text } from '../../components/ui';
import { useSessionDelivery } from '../../hooks/imports/useSessionDelivery';
import { sessionStatusWording } from '../import/sessionStatusWording';

/** Nearly every session in a list is ready, so only the others stand out in a pill. */
export function RowStatus({ sessionId }: { sessionId: string }): ReactElement {
  const { label, tone } = sessionStatusWording(useSessionDelivery(sessionId));
  if (tone !== 'gain') return <Pill label={label} tone={tone} />;
  return (
    <Text variant="caption" color="soft">
      {label}
    </Text>
  );
}
