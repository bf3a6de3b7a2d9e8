import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { Confirmation } from '../../components/ui';

/** Asks before a changed form is left, whether by the back button, a swipe or Android's key. */
export function DiscardGuard({ when }: { when: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(when, ({ data }) => setLeaving(data.action));

  if (!leaving) return null;
  return (
    <Confirmation
      title="Discard your changes?"
      message="What you entered here hasn’t been saved."
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(null)}
    />
  );
}
