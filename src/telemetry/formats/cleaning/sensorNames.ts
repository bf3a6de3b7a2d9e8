import { CHANNELS, type ChannelInfo } from '../../channels';

const MAX_NAME_LENGTH = 40;

/** A name without its letter case, spaces and punctuation, which differ from file to file. */
export function labelOf(name: string): string {
  return name.toLowerCase().replace(/[^a-z0-9\u00c0-\ud7ff]/g, '');
}

const HIDDEN_LABELS = [
  // Clocks, counters and lap timing.
  /^$|time|clk$|clock|itow|diff$|^(record|index|date|utc|epoch|trapname|event\d*)$/,
  /^(lap|lapnumber|strip|partiel|sector)$|fragment|odometer|^avi|updaterate/,
  // Alarms, and the logger's own workings.
  /alarm|alrm|^warning|popup|^flag|^sta?rtrec|luminosity|backlight|^wifi|^zerox|^adcv/,
  // GPS, and what other software worked out from it.
  /^gps|^(lat|lon|long|lng|speed|heading|bearing|height|sats|satellites|fixtype|[hvp]dop)$/,
  /^(latitude|longitude|altitude|distance|vertvel|solutiontype)|precision|accuracy|^hacc|calc$/,
  /^(lateralg|longitudinalg|latg|lateralgrip|[xy]position)$/,
  // An Alfano 7's readings between two rows.
  /^(speedgps|lat|lon|rpm\d)\d\dhz$/,
];

/** Whether a channel is something that the kart did. `unit` is the app's. */
export function isSensor(name: string, unit: string): boolean {
  const label = labelOf(name);
  return unit !== 'ms' && !HIDDEN_LABELS.some((hidden) => hidden.test(label));
}

const sensor = (key: string, name: string, unit: string): ChannelInfo => ({ key, name, unit });

const KNOWN_SENSORS: [labels: RegExp, info: ChannelInfo][] = [
  [/^(engine|ecu|obdii)?rpm(eng|obd|canbus)?$|^enginespeed$/, CHANNELS.rpm],
  [/(water|coolant)(?!press)|^(wt|wat|ect)$/, CHANNELS.water],
  [/exhaust|^egt/, CHANNELS.exhaust],
  [/throttle|^(ecu)?tps$/, CHANNELS.throttle],
  [/^p?(front)?(brake|brk)(pos|position|press|pressure|pedal)?(f|front)?$/, CHANNELS.brake],
  [/^steer(ing)?(angle|pos)?$|^aste$/, CHANNELS.steering],
  [/^(calculated|ecu)?gear$/, CHANNELS.gear],
  [/^cht|headtemp/, sensor('head', 'Cylinder head temperature', '°C')],
  [/^t(emp|emperature)?1$/, sensor('temperature1', 'Temperature 1', '°C')],
  [/^t(emp|emperature)?2$/, sensor('temperature2', 'Temperature 2', '°C')],
  [
    /^(acc|accel|accelerometer|gf|gforce)x$|^(x|long|inline)acc/,
    sensor('accelerometerX', 'Accelerometer X', 'g'),
  ],
  [
    /^(acc|accel|accelerometer|gf|gforce)y$|^(y|lat|lateral)acc/,
    sensor('accelerometerY', 'Accelerometer Y', 'g'),
  ],
  [
    /^(acc|accel|accelerometer|gf|gforce)z$|^(z|vert|vertical)acc/,
    sensor('accelerometerZ', 'Accelerometer Z', 'g'),
  ],
  [/^gyrox$|^x(rateof)?rotation|^rollrate$/, sensor('gyroX', 'Gyro X', '°/s')],
  [/^gyroy$|^y(rateof)?rotation|^pitchrate$/, sensor('gyroY', 'Gyro Y', '°/s')],
  [/^gyroz$|^z(rateof)?rotation|^yawrate$/, sensor('gyroZ', 'Gyro Z', '°/s')],
  [/^(wheelspeed|speedrear)$/, sensor('wheelSpeed', 'Wheel speed', 'km/h')],
  [/^jackshaft/, sensor('jackshaft', 'Jackshaft RPM', 'rpm')],
  [/^loggertemp/, sensor('loggerTemperature', 'Logger temperature', '°C')],
  [/^(int|internal|logger)batt/, sensor('loggerBattery', 'Logger battery', 'V')],
  [/^external(voltage|batt)/, sensor('externalBattery', 'External battery', 'V')],
];

/** The sensor that a name stands for on any logger, if the unit bears the name out. */
export function knownSensor(name: string, unit: string): ChannelInfo | undefined {
  const label = labelOf(name);
  const info = KNOWN_SENSORS.find(([labels]) => labels.test(label))?.[1];
  if (info === CHANNELS.brake) return { ...info, unit };
  return unit === '' || unit === info?.unit ? info : undefined;
}

/** A sensor under the name that its owner gave it. The prefix keeps it clear of the app's keys. */
export function customSensor(name: string, unit: string): ChannelInfo {
  const words = name.replace(/[_\s]+/g, ' ').replace(/([a-z])([A-Z][a-z])/g, '$1 $2');
  const shortName = words.trim().slice(0, MAX_NAME_LENGTH);
  const capitalised = shortName.charAt(0).toUpperCase() + shortName.slice(1);
  return sensor(`custom:${labelOf(shortName)}`, capitalised, unit.slice(0, MAX_NAME_LENGTH));
}
