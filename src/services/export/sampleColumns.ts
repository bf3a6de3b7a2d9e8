import type { SpeedUnit } from '../../../domain/records/personal';
import { SPEED_UNIT_NAMES, speedIn } from '../../helpers/units';
import { CHANNELS, type ChannelInfo } from '../../telemetry/channels';
import type { LapSamples } from '../../telemetry/laps/lapSamples';

export interface SampleColumn {
  heading: string;
  decimals: number;
  /** Undefined for a sensor that was silent during the lap. */
  valuesIn(samples: LapSamples): ArrayLike<number> | undefined;
}

function headingOf({ name, unit }: ChannelInfo): string {
  return unit === '' ? name : `${name} (${unit})`;
}

function gpsColumns(speedUnit: SpeedUnit): SampleColumn[] {
  return [
    { heading: 'Latitude (deg)', decimals: 7, valuesIn: ({ lat }) => lat },
    { heading: 'Longitude (deg)', decimals: 7, valuesIn: ({ lon }) => lon },
    {
      heading: `Speed (${SPEED_UNIT_NAMES[speedUnit]})`,
      decimals: 2,
      valuesIn: ({ speedKmh }) => speedKmh.map((each) => speedIn(speedUnit, each)),
    },
    { heading: 'Distance (m)', decimals: 1, valuesIn: ({ distanceM }) => distanceM },
    { heading: headingOf(CHANNELS.lonG), decimals: 3, valuesIn: ({ lonG }) => lonG },
    { heading: headingOf(CHANNELS.latG), decimals: 3, valuesIn: ({ latG }) => latG },
  ];
}

function sensorColumn(sensor: ChannelInfo): SampleColumn {
  return {
    heading: headingOf(sensor),
    decimals: sensor.unit === CHANNELS.rpm.unit ? 0 : 3,
    valuesIn: ({ channels }) => channels.find(({ key }) => key === sensor.key)?.values,
  };
}

/** The columns from GPS, then one for each sensor that any of the laps has. */
export function sampleColumns(laps: LapSamples[], speedUnit: SpeedUnit): SampleColumn[] {
  const sensors = new Map(laps.flatMap(({ channels }) => channels).map((one) => [one.key, one]));
  return [...gpsColumns(speedUnit), ...Array.from(sensors.values(), sensorColumn)];
}
