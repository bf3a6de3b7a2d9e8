import type { ReactElement } from 'react';
import { Pill, Text } from '../../components/ui';
import { useSessionDelivery } from '../../hooks/imports/useSessionDelivery';
import { sessionStatusWording } from '../import/sessionStatusWording';

interface Props {
  sessionId: string;
  saysReady: boolean;
}

/** Nearly every session in a list is ready, so only the others stand out in a pill. */
export function RowStatus({ sessionId, saysReady }: Props): ReactElement | null {
  const { label, tone } = sessionStatusWording(useSessionDelivery(sessionId));
  if (tone !== 'gain') return <Pill label={label} tone={tone} />;
  if (!saysReady) return null;
  return (
    <Text variant="caption" color="soft">
      {label}
    </Text>
  );
}
