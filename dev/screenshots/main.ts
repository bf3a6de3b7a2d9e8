import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { seedDemoTeam } from '../demo/seedDemoTeam';
import { startMetro } from '../preview/metro';
import { startPreview } from '../preview/startPreview';
import { LOOKS } from './looks';
import type { Tour } from './tour';
import { tourTools } from './tourTools';

const allTours = readdirSync(join(__dirname, 'tours')).map((file) => parse(file).name);

const { values: wanted } = parseArgs({
  options: {
    tour: { type: 'string', multiple: true, default: allTours },
    look: { type: 'string', multiple: true, default: Object.keys(LOOKS) },
  },
});

/** Each tour gets a fresh demo team, so that what one changes doesn't show in the next. */
async function takeTour(metroUrl: string, tourName: string, look: string): Promise<void> {
  const { tour }: { tour: Tour } = await import(`./tours/${tourName}.ts`);
  const preview = await startPreview(metroUrl, process.env.RECORDINGS_DIR);
  try {
    await seedDemoTeam(preview.backend.apiUrl);
    const page = await preview.openApp({ ...LOOKS[look], deviceScaleFactor: 2 });
    const tools = tourTools(page, (name) => join('screenshots', look, `${tourName}-${name}.png`));
    await tour(tools).catch(async (error: unknown) => {
      await tools.shoot('failed');
      throw error;
    });
    console.log(`screenshots/${look}/${tourName}-*.png`);
  } finally {
    for (const error of preview.errors) console.error(error);
    await preview.stop();
  }
}

async function takeTours(): Promise<void> {
  const metro = await startMetro();
  try {
    for (const look of wanted.look) {
      for (const tourName of wanted.tour) await takeTour(metro.url, tourName, look);
    }
  } finally {
    await metro.stop();
  }
}

void takeTours();
