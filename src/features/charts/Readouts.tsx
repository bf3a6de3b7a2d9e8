import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';
import { Text } from '../../components/ui';
import { space } from '../../theme/tokens';
import type { ChartData, Series, TraceLine } from './chartData';
import { LineSample } from './LineSample';
import { LiveText } from './LiveText';
import { valueAtRow } from './lookUp';
import { SERIES_LOOKS } from './Plot';
import { formatReading, readingStyleOf, type ReadingStyle } from './readings';

interface Props {
  chart: ChartData;
  cursorM: DerivedValue<number>;
}

function captionOf({ title, series }: ChartData, { name, unit }: Series, place: string): string {
  const isPaired = series.length > 1;
  const words = [
    (isPaired || name !== title) && name,
    unit !== '' && unit !== name.toLowerCase() && `(${unit})`,
    isPaired && place,
  ];
  return words.filter(Boolean).join(' ');
}

/** A chart's title and units, and each lap's value at the cursor. */
export const Readouts = memo(function Readouts({ chart, cursorM }: Props): ReactElement {
  const title = (
    <Text variant="label" medium role="heading" style={styles.shrinks}>
      {chart.title}
    </Text>
  );
  const sharesRow = chart.series.length === 1;

  return (
    <View style={styles.block}>
      {!sharesRow && title}
      {chart.series.map((series, index) => {
        const { place, thickness } = SERIES_LOOKS[index];
        const style = readingStyleOf(series, chart.isDelta);
        return (
          <View key={series.key} style={styles.row}>
            <View style={styles.caption}>
              {sharesRow && title}
              <Text variant="caption" color="soft" style={styles.shrinks}>
                {captionOf(chart, series, place)}
              </Text>
            </View>
            <View style={[styles.row, styles.shrinks]}>
              {series.lines.map((line) => (
                <View key={line.trace.id} style={styles.reading}>
                  <LineSample
                    color={line.trace.color}
                    dash={line.trace.dash}
                    thickness={thickness}
                  />
                  <Text variant="caption" color="soft" aria-hidden>
                    {line.trace.shortName}
                  </Text>
                  <Reading name={series.name} line={line} cursorM={cursorM} {...style} />
                </View>
              ))}
            </View>
          </View>
        );
      })}
      {chart.gaps.map((gap) => (
        <Text key={gap} variant="label" color="soft">
          {gap}
        </Text>
      ))}
    </View>
  );
});

interface ReadingProps extends ReadingStyle {
  name: string;
  line: TraceLine;
  cursorM: DerivedValue<number>;
}

function Reading({
  name,
  line,
  cursorM,
  decimals,
  signed,
  characters,
}: ReadingProps): ReactElement {
  const { trace, values } = line;
  const text = useDerivedValue(() =>
    formatReading(valueAtRow(values, cursorM.get()), decimals, signed),
  );
  return (
    <LiveText label={`${name} at the cursor, ${trace.name}`} text={text} characters={characters} />
  );
}

const styles = StyleSheet.create({
  block: { gap: space.xs, paddingHorizontal: space.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
  caption: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: space.xs,
  },
  reading: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrinks: { flexShrink: 1 },
});
