import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { Confirmation } from './Confirmation';
import type { IconName } from './Icon';
import type { Action } from './Section';

export interface ConfirmButtonProps {
  label: string;
  icon?: IconName;
  title: string;
  message: string;
  confirmLabel?: string;
  onConfirm: () => unknown;
  /** A gentler step to offer in its place. */
  instead?: Action;
}

/** The red button at the foot of a page, for a step that can't be undone. It asks first. */
export function ConfirmButton({
  label,
  icon = 'trash-outline',
  confirmLabel = label,
  instead,
  ...question
}: ConfirmButtonProps): ReactElement {
  const [asking, setAsking] = useState(false);

  function takeGentlerStep(): void {
    setAsking(false);
    instead?.onPress();
  }

  return (
    <>
      <Button
        variant="danger"
        icon={icon}
        label={label}
        onPress={() => setAsking(true)}
        style={styles.apart}
      />
      {asking && (
        <Confirmation {...question} confirmLabel={confirmLabel} onClose={() => setAsking(false)}>
          {instead && <Button variant="filled" label={instead.label} onPress={takeGentlerStep} />}
        </Confirmation>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  apart: { marginTop: space.md },
});
