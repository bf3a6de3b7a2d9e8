import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { runExpo } from './expo';

const PLATFORMS = ['ios', 'android'];
const NOT_FOR_RELEASE = /^\/?(dev|test|server|__integration__)\/|^\/?(src|domain)\/.*__tests__/;

function sourcesOf(exportFolder: string, platform: string): string[] {
  const folder = join(exportFolder, '_expo/static/js', platform);
  return readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap((name) => JSON.parse(readFileSync(join(folder, name), 'utf8')).sources);
}

/** Exports both release bundles, and fails if either holds development or test code. */
async function checkBundles(folder: string): Promise<void> {
  const platforms = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  const expo = runExpo(
    ['export', ...platforms, '--source-maps', '--output-dir', folder],
    'inherit',
    {
      EXPO_PUBLIC_API_URL: 'https://kerbline.example.com',
    },
  );
  const [status] = await once(expo, 'exit');
  if (status !== 0) throw new Error('The export failed.');

  for (const platform of PLATFORMS) {
    const sources = sourcesOf(folder, platform);
    if (!sources.some((path) => /^\/?App\.tsx$/.test(path)))
      throw new Error(`The ${platform} source map lacks the app.`);
    const strays = sources.filter((path) => NOT_FOR_RELEASE.test(path));
    if (strays.length > 0) throw new Error(`The ${platform} bundle holds ${strays.join(', ')}.`);
    console.log(`${platform}: ${sources.length} modules, none from dev/ or test/.`);
  }
}

const folder = mkdtempSync(join(tmpdir(), 'kerbline-export-'));
void checkBundles(folder).finally(() => rmSync(folder, { recursive: true }));
