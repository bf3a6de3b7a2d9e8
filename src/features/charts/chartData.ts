import type { Chart, SpeedUnit } from '../../../domain/records/personal';
import { SPEED_UNIT_NAMES, speedIn } from '../../helpers/units';
import type { ChannelInfo } from '../../telemetry/channels';
import { channelByMetre } from '../../telemetry/comparison/channelByMetre';
import { channelNamed, channelsOf } from './channelNames';
import type { Trace } from './trace';

export interface TraceLine {
  trace: Trace;
  /** One for each metre. */
  values: Float64Array;
}

/** One channel of every lap that has it, on one scale. */
export interface Series extends ChannelInfo {
  lines: TraceLine[];
}

export interface ChartData {
  title: string;
  /** The second, if there is one, has its scale on the right. */
  series: Series[];
  /** Sentences about channels that can't be drawn. */
  gaps: string[];
  isDelta: boolean;
}

function seriesOf(channel: ChannelInfo, traces: Trace[]): Series {
  const lines = traces.flatMap((trace) => {
    // One logger's brake is a pressure and another's a travel, and those can't share a scale.
    const { unit } = channelNamed(channel.key, trace.lap.samples.channels);
    const values = unit === channel.unit && channelByMetre(trace.lap, channel.key);
    return values ? { trace, values } : [];
  });
  return { ...channel, lines };
}

function inSpeedUnit(series: Series, unit: SpeedUnit): Series {
  if (series.unit !== SPEED_UNIT_NAMES.kmh || unit === 'kmh') return series;
  const lines = series.lines.map(({ trace, values }) => ({
    trace,
    values: values.map((speedKmh) => speedIn(unit, speedKmh)),
  }));
  return { ...series, unit: SPEED_UNIT_NAMES[unit], lines };
}

function gapsIn({ name, lines }: Series, traces: Trace[]): string[] {
  if (lines.length === 0) return [`${name} wasn’t recorded in this session.`];
  const lacking = traces.filter((trace) => !lines.some((line) => line.trace === trace));
  if (lacking.length === 0) return [];
  return [`${name} is missing for: ${lacking.map((trace) => trace.name).join(', ')}.`];
}

export function chartDataOf(
  { title, channels }: Chart,
  traces: Trace[],
  speedUnit: SpeedUnit,
): ChartData {
  const available = channelsOf(traces);
  const series = channels.map((key) =>
    inSpeedUnit(seriesOf(channelNamed(key, available), traces), speedUnit),
  );
  return {
    title,
    series: series.filter(({ lines }) => lines.length > 0),
    gaps: series.flatMap((one) => gapsIn(one, traces)),
    isDelta: false,
  };
}

/** Each lap's seconds behind the reference. */
export function deltaChartOf(traces: Trace[]): ChartData {
  const lines = traces
    .filter(({ isReference }) => !isReference)
    .map((trace) => ({
      trace,
      values: trace.lap.deltaMs.map((deltaMs) => deltaMs / 1000),
    }));
  return {
    title: 'Delta',
    series: [{ key: 'delta', name: 'Delta', unit: 's', lines }],
    gaps: [],
    isDelta: true,
  };
}
