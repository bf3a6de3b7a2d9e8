import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { chromium, type Browser } from 'playwright-core';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

function findOnPath(): string | undefined {
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  return PROGRAM_NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(
    existsSync,
  );
}

export function launchChromium(): Promise<Browser> {
  const executablePath = process.env.CHROMIUM_PATH ?? findOnPath();
  if (!executablePath)
    throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath });
}
