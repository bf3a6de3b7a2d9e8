// A difference below its floor may be GPS error, so the debrief never mentions it.
// docs/analysis.md has the measured noise behind each.

export const LEAST_LOSS_MS = 50;
export const LEAST_SPEED_GAP_KMH = 1.5;
export const LEAST_BRAKING_GAP_M = 3;
export const LEAST_LINE_GAP_M = 1;

/** Noise evens out over a whole stretch. */
export const LEAST_MEAN_SPEED_GAP_KMH = 1;

/** A logger that drops a row or two without saying so makes up to this much time. */
export const MOST_CLOCK_ERROR_MS = 200;
