import type { Chart } from '../../../domain/records/personal';
import { CHANNELS, type ChannelInfo } from '../../telemetry/channels';

export const STANDARD_VIEW_NAME = 'Standard';

const { speed, rpm, throttle, brake, steering, lonG, latG } = CHANNELS;

/** What shows how a lap was driven, as far as the logger recorded it. */
export function standardCharts(available: ChannelInfo[]): Chart[] {
  return [speed, rpm, throttle, brake, steering, lonG, latG]
    .filter(({ key }) => available.some((channel) => channel.key === key))
    .map(({ key, name }) => ({ title: name, channels: [key] }));
}
