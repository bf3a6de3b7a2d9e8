import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme/ThemeProvider';
import type { ColorName } from '../../theme/tokens';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: number;
}

/** Hidden from screen readers: the control around it carries the label. */
export function Icon({ name, color = 'text', size = 22 }: Props): ReactElement {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
