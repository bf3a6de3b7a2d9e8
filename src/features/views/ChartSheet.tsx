import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Chart } from '../../../domain/records/personal';
import { Button, ChoiceSheet, Input, Labelled, Select, Sheet } from '../../components/ui';
import type { ChannelInfo } from '../../telemetry/channels';
import { space } from '../../theme/tokens';
import { channelOptions, LONGEST_TITLE, nameOfChannels, withChannels } from './chartDrafts';

const UNPAIRED = { value: null, label: 'None' };

interface Props {
  chart: Chart;
  available: ChannelInfo[];
  onChange: (chart: Chart) => void;
  /** Each is left out at its end of the list. */
  onMoveUp?: () => void;
  onMoveDown?: () => void;
  onClose: () => void;
}

/** One chart of a view. Each change goes straight into the view's form. */
export function ChartSheet({
  chart,
  available,
  onChange,
  onMoveUp,
  onMoveDown,
  onClose,
}: Props): ReactElement {
  const [picking, setPicking] = useState<'first' | 'paired' | null>(null);
  const [first, ...paired] = chart.channels;
  const ownName = nameOfChannels(chart.channels, available);
  const setChannels = (keys: string[]): void => onChange(withChannels(chart, keys, available));

  function close(): void {
    if (chart.title.trim() === '') onChange({ ...chart, title: ownName });
    onClose();
  }

  return (
    <>
      <Sheet title="Edit chart" onClose={close}>
        <Labelled label="Chart title">
          <Input
            aria-label="Chart title"
            value={chart.title}
            placeholder={ownName}
            maxLength={LONGEST_TITLE}
            onChangeText={(title) => onChange({ ...chart, title })}
          />
        </Labelled>
        <Select
          label="Channel"
          text={nameOfChannels([first], available)}
          onPress={() => setPicking('first')}
        />
        <Select
          label="Paired with"
          hint="Drawn over the first channel, on a scale of its own."
          text={nameOfChannels(paired, available) || UNPAIRED.label}
          onPress={() => setPicking('paired')}
        />
        <View style={styles.moves}>
          {onMoveUp && (
            <Button icon="arrow-up" label="Move up" onPress={onMoveUp} style={styles.move} />
          )}
          {onMoveDown && (
            <Button icon="arrow-down" label="Move down" onPress={onMoveDown} style={styles.move} />
          )}
        </View>
        <Button variant="filled" label="Done" onPress={close} />
      </Sheet>
      {picking === 'first' && (
        <ChoiceSheet
          title="Channel"
          options={channelOptions(available)}
          value={first}
          onChoose={(key) => setChannels([key, ...paired])}
          onClose={() => setPicking(null)}
        />
      )}
      {picking === 'paired' && (
        <ChoiceSheet
          title="Paired with"
          options={[UNPAIRED, ...channelOptions(available.filter(({ key }) => key !== first))]}
          value={paired.at(0) ?? null}
          onChoose={(key) => setChannels(key === null ? [first] : [first, key])}
          onClose={() => setPicking(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moves: { flexDirection: 'row', gap: space.md },
  move: { flex: 1 },
});
