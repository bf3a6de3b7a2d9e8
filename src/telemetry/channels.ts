export interface ChannelInfo {
  /** The same for the same sensor on any logger, so that a saved view fits every session. */
  key: string;
  name: string;
  unit: string;
}

/** The channels that the app understands. Readers convert to these units. */
export const CHANNELS = {
  speed: { key: 'speed', name: 'Speed', unit: 'km/h' },
  /** Positive when speeding up. */
  lonG: { key: 'lonG', name: 'Longitudinal G', unit: 'g' },
  /** Positive in a right-hand corner. */
  latG: { key: 'latG', name: 'Lateral G', unit: 'g' },
  rpm: { key: 'rpm', name: 'RPM', unit: 'rpm' },
  water: { key: 'water', name: 'Water temperature', unit: '°C' },
  exhaust: { key: 'exhaust', name: 'Exhaust temperature', unit: '°C' },
  throttle: { key: 'throttle', name: 'Throttle', unit: '%' },
  /** Keeps the file's unit, which can be a pressure or a travel. */
  brake: { key: 'brake', name: 'Brake', unit: '' },
  steering: { key: 'steering', name: 'Steering angle', unit: '°' },
  gear: { key: 'gear', name: 'Gear', unit: '' },
} satisfies Record<string, ChannelInfo>;
