import { useEffect, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

/** A clock on the UI thread, and the times between which it runs. */
export interface Timeline {
  clockMs: SharedValue<number>;
  fromMs: number;
  toMs: number;
}

interface Replay {
  isPlaying: boolean;
  toggle: () => void;
}

/** Runs the clock to the timeline's end. Setting the clock by hand, as a drag does, stops it. */
export function useReplay({ clockMs, fromMs, toMs }: Timeline, speed: number): Replay {
  const [isPlaying, setIsPlaying] = useState(false);

  useEffect(() => {
    const nowMs = clockMs.get();
    if (nowMs < fromMs || nowMs > toMs) clockMs.set(fromMs);
  }, [clockMs, fromMs, toMs]);

  useEffect(() => {
    if (!isPlaying) return;
    let isReplaced = false;
    const stop = (): void => {
      if (!isReplaced) setIsPlaying(false);
    };

    const nowMs = clockMs.get();
    const startMs = nowMs >= fromMs && nowMs < toMs ? nowMs : fromMs;
    // A replay is what the user asked to see, so Reduce Motion must not skip to its end.
    const pace = {
      duration: (toMs - startMs) / speed,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    clockMs.set(startMs);
    clockMs.set(withTiming(toMs, pace, () => scheduleOnRN(stop)));

    return () => {
      isReplaced = true;
      cancelAnimation(clockMs);
    };
  }, [isPlaying, speed, clockMs, fromMs, toMs]);

  return { isPlaying, toggle: () => setIsPlaying(!isPlaying) };
}
