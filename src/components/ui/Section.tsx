import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme/tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface Props {
  title: string;
  action?: Action;
  children: ReactNode;
}

/** A heading on the page, with the cards that belong under it. */
export function Section({ title, action, children }: Props): ReactElement {
  return (
    <View>
      <View style={styles.head}>
        <Text variant="heading" role="heading" style={styles.title}>
          {title}
        </Text>
        {action && (
          <Touchable
            aria-label={action.label}
            onPress={() => action.onPress()}
            style={styles.action}
          >
            <Text variant="label" color="accent" medium>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: { minHeight: size.target, flexDirection: 'row', alignItems: 'center', gap: space.md },
  title: { flex: 1, paddingVertical: space.sm },
  action: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '50%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  body: { gap: space.md },
});
