import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { TeamKind } from '../../../domain/records/kinds';
import { Button, Confirmation } from '../../components/ui';
import { useRemoveRecord } from '../../hooks/records/useEdits';
import { useMayWrite } from '../../hooks/teams/useTeam';
import { space } from '../../theme/tokens';

interface Props {
  target: { kind: TeamKind; id: string };
  label: string;
  question: string;
  consequence: string;
  /** A gentler step to offer in place of deleting. */
  instead?: { label: string; onPress: () => void };
}

/** Deletes the record that its screen is about, after asking, and leaves the screen. */
export function DeleteButton({
  target,
  label,
  question,
  consequence,
  instead,
}: Props): ReactElement | null {
  const navigation = useNavigation();
  const mayWrite = useMayWrite(target.kind);
  const removing = useRemoveRecord();
  const [asking, setAsking] = useState(false);

  function takeGentlerStep(): void {
    setAsking(false);
    instead?.onPress();
  }

  if (!mayWrite) return null;
  return (
    <>
      <Button
        variant="danger"
        icon="trash-outline"
        label={label}
        onPress={() => setAsking(true)}
        style={styles.apart}
      />
      {asking && (
        <Confirmation
          title={question}
          message={consequence}
          confirmLabel={label}
          onConfirm={() => removing.mutateAsync(target).then(navigation.goBack)}
          onClose={() => setAsking(false)}
        >
          {instead && <Button variant="filled" label={instead.label} onPress={takeGentlerStep} />}
        </Confirmation>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.md },
});
