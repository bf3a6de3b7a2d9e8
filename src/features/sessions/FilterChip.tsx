import type { ReactElement } from 'react';
import { Chip } from '../../components/ui';

interface Props {
  subject: string;
  /** What is chosen, in words. */
  choice: string | undefined;
  onPress: () => void;
}

/** It keeps its subject as its label, so that a long name never pushes the others out of sight. */
export function FilterChip({ subject, choice, onPress }: Props): ReactElement {
  return (
    <Chip
      label={subject}
      spokenLabel={`${subject}: ${choice ?? 'all'}`}
      selected={choice !== undefined}
      icon={choice === undefined ? 'chevron-down' : 'checkmark-circle'}
      onPress={onPress}
    />
  );
}
