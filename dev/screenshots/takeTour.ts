import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import { seedDemoTeam } from '../demo/seedDemoTeam';
import { startPreview } from '../preview/startPreview';
import { LOOKS } from './looks';
import type { Tour } from './tour';
import { tourTools } from './tourTools';

/** Chromium logs each request that fails while a tour has taken it offline. */
const OFFLINE_ERROR = 'net::ERR_INTERNET_DISCONNECTED';

/**
 * Each tour gets a fresh demo team, so that what one changes doesn't show in the next.
 * It fails if a step does, or if the app logs an error.
 */
export async function takeTour(metroUrl: string, tourName: string, look: string): Promise<void> {
  const { tour }: { tour: Tour } = await import(`./tours/${tourName}.ts`);
  const pathOf = (name: string): string => join('screenshots', look, `${tourName}-${name}.png`);
  await rm(pathOf('failed'), { force: true });

  const preview = await startPreview(metroUrl, process.env.RECORDINGS_DIR);
  try {
    await seedDemoTeam(preview.backend.apiUrl);
    const page = await preview.openApp({ ...LOOKS[look], deviceScaleFactor: 2 });
    const tools = tourTools(page, pathOf);
    await tour(tools).catch(async (error: unknown) => {
      await tools.shoot('failed');
      preview.errors.push(String(error));
    });
    const errors = preview.errors.filter((error) => !error.includes(OFFLINE_ERROR));
    if (errors.length > 0) throw new Error(errors.join('\n'));
  } finally {
    await preview.stop();
  }
}
