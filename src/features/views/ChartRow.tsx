import type { ReactElement } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import type { Chart } from '../../../domain/records/personal';
import { Card, Icon, IconButton, Text, Touchable } from '../../components/ui';
import type { ChannelInfo } from '../../telemetry/channels';
import { size, space } from '../../theme/tokens';
import { nameOfChannels } from './chartDrafts';

const MOVE_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
];

interface Props {
  chart: Chart;
  available: ChannelInfo[];
  onEdit: () => void;
  /** Each is left out where it isn't possible. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onRemove?: () => void;
}

export function ChartRow({
  chart,
  available,
  onEdit,
  onMoveUp,
  onMoveDown,
  onRemove,
}: Props): ReactElement {
  const drag = useReorderableDrag();
  const channels = nameOfChannels(chart.channels, available);

  function move({ nativeEvent }: AccessibilityActionEvent): void {
    if (nativeEvent.actionName === 'moveUp') onMoveUp?.();
    if (nativeEvent.actionName === 'moveDown') onMoveDown?.();
  }

  return (
    <View style={styles.spacing}>
      <Card flush style={styles.row}>
        <Touchable
          aria-label={`Reorder ${chart.title}`}
          accessibilityActions={MOVE_ACTIONS}
          onAccessibilityAction={move}
          onPressIn={drag}
          style={styles.handle}
        >
          <Icon name="reorder-three" color="soft" size={24} />
        </Touchable>
        <Touchable aria-label={`Edit ${chart.title}`} onPress={() => onEdit()} style={styles.body}>
          <View style={styles.lines}>
            <Text medium>{chart.title}</Text>
            {channels !== chart.title && (
              <Text variant="label" color="soft">
                {channels}
              </Text>
            )}
          </View>
          <Icon name="create-outline" color="accent" />
        </Touchable>
        {onRemove && (
          <IconButton
            icon="trash-outline"
            color="soft"
            label={`Remove ${chart.title}`}
            onPress={onRemove}
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  // Inside the row, because the list measures rows to place the one being dragged.
  spacing: { paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center' },
  handle: {
    width: size.target,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  body: {
    flex: 1,
    minHeight: size.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.sm,
    paddingRight: space.md,
  },
  lines: { flex: 1 },
});
