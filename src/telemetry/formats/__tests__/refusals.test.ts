import { deflateSync, gzipSync } from 'node:zlib';
import { strToU8, zipSync } from 'fflate';
import { writeXrk } from '../../../../dev/formatWriters/writeXrk';
import { MAX_FILE_BYTES } from '../../../../domain/files';
import { MAX_UNPACKED_BYTES } from '../limits';
import { refusalOf, run } from './files';

it.each([
  ['an empty file', '', /is empty/],
  ['a letter', 'Dear team,\nsee you on Sunday.\n', /isn’t a recording/],
  ['a photo', Buffer.from('ffd8ffe000104a4649460001', 'hex'), /isn’t a recording/],
  ['a Unipro file', 'UUni\0\0\0\x01RECRDATE', /Unipro.*CSV/],
  ['a Unipro export', '"Start Date"\t"Lap Number"\t"Session Time"\t"Latitude"\n', /Unipro.*CSV/],
  ['a MoTeC log', Buffer.from('4000000000000000', 'hex'), /MoTeC.*CSV/],
  ['a MoTeC export', '"Format","MoTeC CSV File"\n"Time","Speed"\n', /MoTeC/],
  ['GPX', '<?xml version="1.0"?>\n<gpx version="1.1"></gpx>', /GPX.*VBO/],
  ['NMEA', '$GNRMC,093000.00,A,4503.1,N,00905.2,E,30.1,,170526,,,A*00\n', /NMEA.*VBO/],
  ['TrackAddict', '# RaceRender Data: TrackAddict\n"Time","Lap","Latitude"\n', /TrackAddict.*CSV/],
  ['Alfano’s Dashware export', '"ALFANO 6"\n"Lap","Time","GPS Lat."\n', /Dashware.*zip/],
  ['one lap of an Alfano zip', 'Partiel,RPM,Speed GPS,Lat.,Lon.\n', /single lap.*whole session/],
  [
    'the summary of an Alfano zip',
    '17-05-2026,09:30\nlap,time lap,time partiel 1\n',
    /summary.*whole session/,
  ],
  ['an Excel workbook', zipSync({ 'xl/workbook.xml': strToU8('<workbook/>') }), /\.xlsx.*CSV/],
  ['an old Excel workbook', Buffer.from('d0cf11e0a1b11ae1'.padEnd(64, '0'), 'hex'), /Excel.*CSV/],
  ['UTF-16 text', Buffer.from('\ufeffTime (s),Latitude', 'utf16le'), /UTF-16.*UTF-8/],
  ['a gzipped file', gzipSync('Time (s),Latitude'), /Unpack it/],
  ['a zipped recording', zipSync({ 'heat.xrk': strToU8('<hCNF') }), /Unpack it/],
])('names the cause for %s', async (_, content, cause) => {
  expect(await refusalOf(content)).toMatch(cause);
});

it('refuses a file over 25 MB', async () => {
  expect(await refusalOf(new Uint8Array(MAX_FILE_BYTES + 1))).toMatch('25 MB');
});

it('refuses a recording that ends before its first sample', async () => {
  expect(await refusalOf(writeXrk(run).subarray(0, 300))).toMatch('no laps and no samples');
});

it('refuses an XRZ that unpacks past the limit', async () => {
  expect(await refusalOf(deflateSync(new Uint8Array(MAX_UNPACKED_BYTES + 1)))).toMatch('64 MB');
});

it('refuses a zip whose members together unpack past the limit', async () => {
  const megabyte = zipSync({ channel_1_100_0_1_1: new Uint8Array(1024 * 1024) });

  expect(await refusalOf(Buffer.concat(Array(65).fill(megabyte)))).toMatch('64 MB');
});
