import { CHANNELS, type ChannelInfo } from '../../telemetry/channels';
import type { Trace } from './trace';

/** Every channel that one of these laps has, the well-known ones first. */
export function channelsOf(traces: Trace[]): ChannelInfo[] {
  const sensors = traces.flatMap(({ lap }) => lap.samples.channels);
  const wellKnown = sensors.filter(({ key }) => key in CHANNELS);
  return [CHANNELS.speed, ...wellKnown, CHANNELS.lonG, CHANNELS.latG, ...sensors]
    .filter(({ key }, index, all) => all.findIndex((other) => other.key === key) === index)
    .map(({ key, name, unit }) => ({ key, name, unit }));
}

/** A view can name a sensor of another logger, of which only the key is known here. */
export function channelNamed(key: string, available: ChannelInfo[]): ChannelInfo {
  const known = [...available, ...Object.values(CHANNELS)].find((channel) => channel.key === key);
  const sensor = key.replace(/^custom:/, '');
  return known ?? { key, name: sensor.charAt(0).toUpperCase() + sensor.slice(1), unit: '' };
}
