import type { PressureUnit, SpeedUnit } from '../../domain/records/personal';

const KMH_PER_MPH = 1.609344;
const PSI_PER_BAR = 14.503774;

export const SPEED_UNIT_NAMES: Record<SpeedUnit, string> = { kmh: 'km/h', mph: 'mph' };

export function speedIn(unit: SpeedUnit, speedKmh: number): number {
  return unit === 'mph' ? speedKmh / KMH_PER_MPH : speedKmh;
}

export function formatSpeed(speedKmh: number, unit: SpeedUnit, decimals = 0): string {
  return `${speedIn(unit, speedKmh).toFixed(decimals)} ${SPEED_UNIT_NAMES[unit]}`;
}

export function pressureIn(unit: PressureUnit, pressureBar: number): number {
  return unit === 'psi' ? pressureBar * PSI_PER_BAR : pressureBar;
}

export function pressureToBar(unit: PressureUnit, pressure: number): number {
  return unit === 'psi' ? pressure / PSI_PER_BAR : pressure;
}

export function formatPressure(pressureBar: number, unit: PressureUnit): string {
  return `${pressureIn(unit, pressureBar).toFixed(unit === 'psi' ? 1 : 2)} ${unit}`;
}
