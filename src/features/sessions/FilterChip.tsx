import type { ReactElement } from 'react';
import { Chip } from '../../components/ui';

interface Props {
  subject: string;
  /** What is chosen, in words. */
  choice: string | undefined;
  onPress: () => void;
}

export function FilterChip({ subject, choice, onPress }: Props): ReactElement {
  return (
    <Chip
      label={choice ?? subject}
      spokenLabel={`${subject}: ${choice ?? 'all'}`}
      selected={choice !== undefined}
      icon="chevron-down"
      onPress={onPress}
    />
  );
}
