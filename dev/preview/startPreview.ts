import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { BrowserContextOptions, Page } from 'playwright-core';
import { createThrowAwayDatabase } from '../database';
import { FREE_PORTS } from '../ports';
import { startBackend, type Backend } from '../startBackend';
import { launchChromium } from './chromium';

// Metro compiles the whole app for the first page, which takes minutes on a slow machine.
export const FIRST_BUNDLE_MS = 600_000;

export interface Preview {
  backend: Backend;
  /** What the app has thrown or logged as an error. */
  errors: string[];
  /** The app in a browser profile of its own: a new phone. */
  openApp(options: BrowserContextOptions): Promise<Page>;
  stop(): Promise<void>;
}

/** The browser preview in Chromium, on the real server with a database of its own. */
export async function startPreview(metroUrl: string, recordingsDir?: string): Promise<Preview> {
  const database = await createThrowAwayDatabase();
  const browser = await launchChromium();
  const filesDir = await mkdtemp(join(tmpdir(), 'kerbline-files-'));
  const backend = await startBackend({
    databaseUrl: database.url,
    filesDir,
    host: '127.0.0.1',
    ports: FREE_PORTS,
    recordingsDir,
  });
  const errors: string[] = [];
  const query = new URLSearchParams({ api: backend.apiUrl, logger: backend.loggerAddresses.http });

  return {
    backend,
    errors,
    async openApp(options) {
      const context = await browser.newContext({ reducedMotion: 'reduce', ...options });
      // Metro's socket would reload the page whenever someone saves a file.
      await context.routeWebSocket(/./, () => undefined);
      const page = await context.newPage();
      page.on('pageerror', (error) => errors.push(error.message));
      page.on('console', (message) => {
        if (message.type() === 'error') errors.push(message.text().split('\n    at ')[0]);
      });
      await page.goto(`${metroUrl}/?${query}`, { timeout: FIRST_BUNDLE_MS });
      return page;
    },
    async stop() {
      await browser.close();
      await backend.stop();
      await Promise.all([database.drop(), rm(filesDir, { recursive: true })]);
    },
  };
}
