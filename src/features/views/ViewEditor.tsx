import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import ReorderableList from 'react-native-reorderable-list';
import { SubmitButton, TextField } from '../../components/form';
import { Button, Card, ChoiceSheet, Notice, pageStyles, Text } from '../../components/ui';
import type { ChannelInfo } from '../../telemetry/channels';
import { space } from '../../theme/tokens';
import { channelOptions, newChart } from './chartDrafts';
import { ChartRow } from './ChartRow';
import { ChartSheet } from './ChartSheet';
import { useChartList } from './useChartList';
import type { ViewForm } from './useViewForm';

interface Props {
  form: ViewForm;
  /** The channels of the laps that are being analysed. */
  available: ChannelInfo[];
}

export function ViewEditor({ form, available }: Props): ReactElement {
  const { items, error, add, move } = useChartList(form);
  const [isAdding, setIsAdding] = useState(false);
  const [editedKey, setEditedKey] = useState<number | null>(null);
  const edited = items.find(({ key }) => key === editedKey);

  return (
    <>
      <ReorderableList
        testID="view-charts"
        data={items}
        keyExtractor={({ key }) => String(key)}
        onReorder={({ from, to }) => move(from, to)}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={[pageStyles.column, styles.list]}
        renderItem={({ item: { key, ...item } }) => (
          <ChartRow {...item} available={available} onEdit={() => setEditedKey(key)} />
        )}
        ListHeaderComponent={
          <View style={styles.block}>
            <Card>
              <TextField form={form} name="name" label="View name" />
            </Card>
            <View>
              <Text variant="heading" role="heading">
                Charts
              </Text>
              <Text variant="label" color="soft">
                They follow the delta, in this order. Tap one to rename it or to pair two channels.
              </Text>
            </View>
          </View>
        }
        ListFooterComponent={
          <View style={styles.block}>
            {error !== undefined && <Notice tone="loss" message={error} />}
            <Button icon="add" label="Add chart" onPress={() => setIsAdding(true)} />
            <SubmitButton form={form} label="Save view" />
          </View>
        }
      />
      {isAdding && (
        <ChoiceSheet
          title="Add chart"
          options={channelOptions(available)}
          value={undefined}
          onChoose={(key) => add(newChart(key, available))}
          onClose={() => setIsAdding(false)}
        />
      )}
      {edited && (
        <ChartSheet
          chart={edited.chart}
          available={available}
          onChange={edited.onChange}
          onMoveUp={edited.onMoveUp}
          onMoveDown={edited.onMoveDown}
          onClose={() => setEditedKey(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 0 },
  block: { gap: space.md, paddingTop: space.xs, paddingBottom: space.md },
});
