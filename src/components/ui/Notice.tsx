import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, space } from '../../theme/tokens';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import type { Action } from './Section';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

type NoticeTone = 'soft' | 'gain' | 'warning' | 'loss';

const ICONS: Record<NoticeTone, IconName> = {
  soft: 'information-circle-outline',
  gain: 'checkmark-circle-outline',
  warning: 'warning-outline',
  loss: 'alert-circle-outline',
};

/** At the usual text size. With less left for the message, the action goes under it. */
const LEAST_MESSAGE_WIDTH = 200;

interface Props {
  message: string;
  tone?: NoticeTone;
  action?: Action;
}

/** A sentence about what just happened, or about why something is missing. */
export function Notice({ message, tone = 'soft', action }: Props): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  useAnnouncement(tone === 'loss' ? message : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: colors.field }]}>
      <View style={[styles.words, { flexBasis: LEAST_MESSAGE_WIDTH * fontScale }]}>
        <Icon name={ICONS[tone]} color={tone} size={20} />
        <Text
          variant="label"
          color={tone}
          role={tone === 'loss' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.message}
        >
          {message}
        </Text>
      </View>
      {action && <Button variant="plain" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: space.md,
    borderRadius: radius.control,
  },
  words: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', alignItems: 'center' },
  message: { flex: 1, padding: space.md },
});
