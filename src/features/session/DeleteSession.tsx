import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Confirmation } from '../../components/ui';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import type { SessionDetail } from '../../services/sessionDetail/sessionDetail';
import { space } from '../../theme/tokens';
import { deletionWording } from './sessionWording';

/** Deletes the team's session, or takes a handed-over copy off the phone. */
export function DeleteSession({ detail }: { detail: SessionDetail }): ReactElement {
  const navigation = useNavigation();
  const remove = useRemoveRecord();
  const [asking, setAsking] = useState(false);
  const wording = deletionWording(detail);

  async function deleteAndLeave(): Promise<void> {
    await remove.mutateAsync({ kind: 'session', id: detail.session.id });
    navigation.goBack();
  }

  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={wording.confirmLabel}
        onPress={() => setAsking(true)}
        style={styles.apart}
      />
      {asking && (
        <Confirmation {...wording} onConfirm={deleteAndLeave} onClose={() => setAsking(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.xl },
});
