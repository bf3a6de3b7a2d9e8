import type { Position } from '../../domain/records/circuit';
import type { Lap } from '../../domain/records/session';
import type { ChannelInfo } from './channels';

/** Good fixes only, with strictly rising times. */
export interface GpsTrack {
  timeMs: Float64Array;
  lat: Float64Array;
  lon: Float64Array;
  speedKmh: Float32Array;
  /** Degrees clockwise from north, where the file has it. */
  courseDeg: Float32Array | null;
}

/** A live sensor: finite values at strictly rising times. */
export interface RecordedChannel extends ChannelInfo {
  timeMs: Float64Array;
  values: Float32Array;
}

export interface LapSpan {
  kind: Lap['kind'];
  startMs: number;
  timeMs: number;
}

/** What every format's reader returns. All times count from the start of the recording. */
export interface Recording {
  format: string;
  /** Null when the file doesn't say which day it was made. */
  startedAt: Date | null;
  durationMs: number;
  /** Null without GPS, as indoors. */
  gps: GpsTrack | null;
  /** The logger's own sensors. Speed, lonG and latG come from `gps` instead. */
  channels: RecordedChannel[];
  /** The laps as the logger timed them. Empty when the file has no lap marks. */
  loggerLaps: LapSpan[];
  /** The start line that the file stores. Some store a point without a direction. */
  storedLine: (Position & { heading: number | null }) | null;
}

export interface RecordingFile {
  name: string;
  bytes: Uint8Array;
}
