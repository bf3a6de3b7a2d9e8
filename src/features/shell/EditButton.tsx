import type { ReactElement } from 'react';
import type { TeamKind } from '../../../domain/records/kinds';
import { IconButton } from '../../components/ui';
import { useMayWrite } from '../../hooks/teams/useTeam';

interface Props {
  kind: TeamKind;
  label: string;
  onPress: () => void;
}

/** The title bar's pencil, for the roles that may change this kind of record. */
export function EditButton({ kind, label, onPress }: Props): ReactElement | null {
  const mayWrite = useMayWrite(kind);
  if (!mayWrite) return null;
  return <IconButton icon="create-outline" color="accent" label={label} onPress={onPress} />;
}
