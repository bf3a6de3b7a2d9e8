import { Failure } from '../../lib/errors';

const READABLE = 'Kerbline reads AiM, Alfano, RaceBox, RaceChrono and VBO files, and a plain CSV.';
const PLAIN_CSV = 'a CSV with the columns Time (s), Latitude, Longitude and Speed (km/h)';
const ALFANO_EXPORT = 'In the Alfano app, export the whole session as a zip or an Excel CSV.';

type Signs = [sign: RegExp, message: string][];

/** Told by the text at the start of the file. */
const OTHER_FILES: Signs = [
  [
    /^UUni/,
    `Unipro .uni files can’t be read. Export the run from Unipro Analyser and save it as ${PLAIN_CSV}.`,
  ],
  [
    /^(?=.*Lap Number"?\t)(?=.*Session Time)/i,
    `Unipro’s TSV export can’t be read as it is. Save one run of it as ${PLAIN_CSV}.`,
  ],
  [
    /^@\0\0\0|<LDXFile/,
    `MoTeC .ld and .ldx files can’t be read. Export the run from i2 and save it as ${PLAIN_CSV}.`,
  ],
  [
    /MoTeC CSV File/i,
    `A MoTeC CSV can’t be read as it is. Save it as ${PLAIN_CSV}, without the rows above them.`,
  ],
  [/<gpx[\s>]/i, 'GPX files can’t be read. Export the run as VBO or CSV instead.'],
  [/^\$G[A-Z](RMC|GGA),/m, `NMEA logs can’t be read. Export the run as VBO, or as ${PLAIN_CSV}.`],
  [
    /^"?# RaceRender Data/i,
    `TrackAddict files can’t be read as they are. Save the run as ${PLAIN_CSV}, without the # rows.`,
  ],
  [/^"ALFANO/, `Alfano’s Dashware export can’t be read. ${ALFANO_EXPORT}`],
  [
    /^"?Partiel"?[,;]/i,
    `This is a single lap out of an Alfano zip, without its time. ${ALFANO_EXPORT}`,
  ],
  [
    /^lap[,;]time lap[,;]time partiel/im,
    `This is only the summary out of an Alfano zip. ${ALFANO_EXPORT}`,
  ],
  [
    /^\ufffd{0,2}(([^\0]\0){4}|(\0[^\0]){4})/,
    'This file was saved as UTF-16 text. Save it as “CSV UTF-8” instead.',
  ],
  [
    /^.{2,4}\u001a\ufffd\0{8}/,
    'This is an Excel or Word file. Import the logger’s own export, or save the sheet as CSV.',
  ],
  [
    /^(\u001f\ufffd|7z\ufffd|Rar!)/,
    'This is a compressed archive. Unpack it, and import the recording in it.',
  ],
];

/** Told by the name of a member. */
const OTHER_ZIPS: Signs = [
  [
    /^(workbook\.(xml|bin)|content\.xml|Document\.iwa)$/,
    'This is a spreadsheet workbook, such as Excel’s .xlsx. Import the logger’s own export, or save the sheet as CSV.',
  ],
  [
    /\.(xrk|xrz|vbo|rcz|csv|zip)$/i,
    'This zip isn’t an Alfano or RaceChrono export. Unpack it, and import the recordings in it.',
  ],
];

/** Refuses a file of a format that is known, but not read. */
export function refuseOtherFormats(topText: string): void {
  const message = OTHER_FILES.find(([sign]) => sign.test(topText))?.[1];
  if (message) throw new Failure('invalid', message);
}

export function notARecording(): Failure {
  return new Failure('invalid', `This file isn’t a recording. ${READABLE}`);
}

export function otherZip(memberNames: string[]): Failure {
  const message = OTHER_ZIPS.find(([sign]) => memberNames.some((name) => sign.test(name)))?.[1];
  return message ? new Failure('invalid', message) : notARecording();
}
