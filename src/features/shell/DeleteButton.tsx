import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { TeamKind } from '../../../domain/records/kinds';
import { ConfirmButton, type ConfirmButtonProps } from '../../components/ui';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import { useMayWrite } from '../../hooks/teams/useTeam';

interface Props extends Omit<ConfirmButtonProps, 'onConfirm'> {
  target: { kind: TeamKind; id: string };
}

/** Deletes the record that its screen is about, after asking, and leaves the screen. */
export function DeleteButton({ target, ...button }: Props): ReactElement | null {
  const navigation = useNavigation();
  const mayWrite = useMayWrite(target.kind);
  const removing = useRemoveRecord();
  const deleteAndLeave = (): Promise<void> => removing.mutateAsync(target).then(navigation.goBack);

  return mayWrite ? <ConfirmButton {...button} onConfirm={deleteAndLeave} /> : null;
}
