import type { ChannelInfo } from '../channels';

export interface SampledChannel extends ChannelInfo {
  values: Float32Array;
}

/**
 * One lap, with every array on the same rows. The first row is at 0 ms and the last at the lap's
 * time, as far as the recording reaches. Every value is finite.
 */
export interface LapSamples {
  timeMs: Float64Array;
  /** The lap's own odometer. Comparisons measure along the layout instead. */
  distanceM: Float32Array;
  lat: Float64Array;
  lon: Float64Array;
  speedKmh: Float32Array;
  lonG: Float32Array;
  latG: Float32Array;
  /** The logger's own sensors. */
  channels: SampledChannel[];
}
