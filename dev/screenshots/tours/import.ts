import type { Loop } from '../../../domain/records/circuit';
import type { RecordingFile } from '../../../src/telemetry/recording';
import { writePlainCsv } from '../../formatWriters/writePlainCsv';
import type { Visitor } from '../../preview/visitor';
import { simulateRun } from '../../simulator/simulateRun';
import { simulatedLoop } from '../../simulator/track';
import type { Tour, TourTools } from '../tour';

/** A run without a date, at a track that no list has. */
function clubRun(): RecordingFile {
  const loop: Loop = simulatedLoop().map(([lat, lon]) => [lat, lon - 30]);
  const recording = simulateRun({ lapTimesMs: [54_120, 52_840, 53_010], loop });
  return { name: 'Club day, heat 2.csv', bytes: writePlainCsv({ ...recording, startedAt: null }) };
}

async function pickFiles(user: Visitor, files: RecordingFile[]): Promise<void> {
  const [chooser] = await Promise.all([
    user.page.waitForEvent('filechooser'),
    user.press('Import from files'),
  ]);
  await chooser.setFiles(
    files.map(({ name, bytes }) => ({ name, mimeType: 'text/plain', buffer: Buffer.from(bytes) })),
  );
}

async function addLogger({ user, shoot }: TourTools): Promise<void> {
  await shoot('no-loggers');
  await user.press('Add logger');
  await shoot('setup-kind');
  await user.press(/^Other Wi-Fi logger/);
  await shoot('setup-join');
  await user.press('Find logger');
  await user.type('Name', 'Kart 27 logger');
  await shoot('setup-name');
  await user.press('Save logger');
  await user.see('Connect');
  await shoot('loggers');
  await user.press('More for Kart 27 logger');
  await shoot('logger-menu');
  await user.press('Close');
}

async function importFromLogger({ user, shoot }: TourTools): Promise<void> {
  await user.press('Connect to Kart 27 logger');
  await user.see('On the logger');
  const firstFile = user.page.getByRole('checkbox').first();
  for (const file of await user.page.getByRole('checkbox').all()) await file.uncheck();
  await firstFile.check();
  await user.choose('Driver', 'Junior driver');
  await user.choose('Kart', 'Kart 27');
  await user.choose('Engine', 'X30 Junior');
  await shoot('assign', { whole: true });
  await user.press(/^Circuit: /);
  await shoot('circuit');
  await user.press('Close');
  await user.press('Import 1 run');
  await user.see(/^(Ready|Needs a circuit)$/);
  await shoot('done');
  await user.press('Back');
  await user.press('Connect to Kart 27 logger');
  await user.see('On the logger');
  await shoot('next-heat');
  await user.press('Back');
}

async function importFromFiles({ user, shoot }: TourTools): Promise<void> {
  await pickFiles(user, [clubRun(), { name: 'Entry list.txt', bytes: Buffer.from('Kart 27') }]);
  await user.see('Failed');
  await user.choose('Driver', 'Senior driver');
  await user.choose('Kart', 'Kart 214');
  await shoot('files', { whole: true });
  await user.press('Import 1 run');
  await user.press('Enter date');
  await shoot('date');
  await user.press('Save date');
  await user.see('Needs a circuit');
  await shoot('unlisted');
  await user.press('More for Club day, heat 2.csv');
  await shoot('run-menu');
  await user.press('Close');
  await user.press('Back');
}

export const tour: Tour = async (tools) => {
  const { user, signInAs, shoot } = tools;
  await signInAs('owner');
  await user.press('Import');
  await addLogger(tools);
  await importFromLogger(tools);
  await importFromFiles(tools);

  await user.press('Back');
  await shoot('unfinished');
  await user.press(/^Latest run/);
  await user.press('Details', 'tab');
  await user.press('Correct session');
  await shoot('correct-session');
};
