import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { ConfirmButton } from '../../components/ui';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import { deletionWording } from './sessionWording';

/** Deletes the team's session, or takes a handed-over copy off the phone. */
export function DeleteSession({ detail }: { detail: SessionDetail }): ReactElement {
  const navigation = useNavigation();
  const remove = useRemoveRecord();
  const wording = deletionWording(detail);

  async function deleteAndLeave(): Promise<void> {
    await remove.mutateAsync({ kind: 'session', id: detail.session.id });
    navigation.goBack();
  }

  return <ConfirmButton {...wording} label={wording.confirmLabel} onConfirm={deleteAndLeave} />;
}
