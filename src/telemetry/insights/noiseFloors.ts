// A difference below its floor may be GPS error, so the debrief never mentions it.
// docs/analysis.md has the measured noise behind each.

export const LEAST_LOSS_MS = 50;
export const LEAST_SPEED_GAP_KMH = 1.5;
export const LEAST_BRAKING_GAP_M = 3;
export const LEAST_LINE_GAP_M = 1.5;
