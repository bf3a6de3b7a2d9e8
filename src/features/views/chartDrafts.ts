import type { Chart } from '../../../domain/records/personal';
import type { Option } from '../../components/ui';
import type { ChannelInfo } from '../../telemetry/channels';
import { channelNamed } from '../charts/channelNames';

/** As in a saved view's schema. */
export const LONGEST_TITLE = 60;

/** "Speed", or "Speed and RPM". */
export function nameOfChannels(keys: string[], available: ChannelInfo[]): string {
  return keys
    .map((key) => channelNamed(key, available).name)
    .join(' and ')
    .slice(0, LONGEST_TITLE);
}

/** A title that the user never changed goes on naming the channels. */
export function withChannels(chart: Chart, keys: string[], available: ChannelInfo[]): Chart {
  const channels = [...new Set(keys)];
  const isRenamed = chart.title !== nameOfChannels(chart.channels, available);
  return { title: isRenamed ? chart.title : nameOfChannels(channels, available), channels };
}

export function newChart(key: string, available: ChannelInfo[]): Chart {
  return { title: nameOfChannels([key], available), channels: [key] };
}

export function channelOptions(available: ChannelInfo[]): Option<string>[] {
  return available.map(({ key, name }) => ({ value: key, label: name }));
}
