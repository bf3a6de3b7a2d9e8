import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from '../../theme/ThemeProvider';
import { radius, size, space, type ColorName } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** Holds a long word at the usual text size. With less left, what trails goes under the words. */
const LEAST_WORDS_WIDTH = 104;

export interface RowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  iconColor?: ColorName;
  /** A drawing in place of the icon. */
  leading?: ReactNode;
  /** A value or pill. A row that can be pressed has a chevron otherwise. */
  trailing?: ReactNode;
  /** A control of its own, beside the part that `onPress` covers. */
  control?: ReactNode;
  onPress?: () => void;
}

export function Row({
  title,
  subtitle,
  icon,
  iconColor = 'accent',
  leading,
  trailing,
  control,
  onPress,
}: RowProps): ReactElement {
  const { colors } = useTheme();
  const { fontScale } = useWindowDimensions();
  const contentStyle = [styles.content, Boolean(control) && styles.besideControl];
  const content = (
    <>
      {leading}
      {icon && (
        <View style={[styles.badge, { backgroundColor: colors.field }]}>
          <Icon name={icon} color={iconColor} size={20} />
        </View>
      )}
      <View style={styles.body}>
        <View style={[styles.words, { flexBasis: LEAST_WORDS_WIDTH * fontScale }]}>
          <Text medium>{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="label" color="soft">
              {subtitle}
            </Text>
          )}
        </View>
        {trailing}
      </View>
      {onPress && !trailing && !control && <Icon name="chevron-forward" color="soft" size={18} />}
    </>
  );

  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable onPress={() => onPress()} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {Boolean(control) && <View style={styles.control}>{control}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  besideControl: { paddingRight: space.xs },
  badge: {
    width: 36,
    height: 36,
    borderRadius: radius.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1 },
  control: { paddingRight: space.sm, paddingVertical: space.xs },
});
