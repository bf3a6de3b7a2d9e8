import { readdirSync } from 'node:fs';
import { join, parse } from 'node:path';
import { parseArgs } from 'node:util';
import { startMetro } from '../preview/metro';
import { LOOKS } from './looks';
import { takeTour } from './takeTour';

/** Each has a browser and a server of its own, so more would crowd a laptop. */
const TOURS_AT_ONCE = 2;

const allTours = readdirSync(join(__dirname, 'tours')).map((file) => parse(file).name);

const { values: wanted } = parseArgs({
  options: {
    tour: { type: 'string', multiple: true, default: allTours },
    look: { type: 'string', multiple: true, default: Object.keys(LOOKS) },
  },
});

const waiting = wanted.look.flatMap((look) => wanted.tour.map((tour) => ({ tour, look })));

async function takeWaitingTours(metroUrl: string): Promise<void> {
  for (let next = waiting.shift(); next; next = waiting.shift()) {
    const { tour, look } = next;
    try {
      await takeTour(metroUrl, tour, look);
      console.log(`screenshots/${look}/${tour}-*.png`);
    } catch (error) {
      console.error(`The ${tour} tour failed in ${look}. ${error}`);
      process.exitCode = 1;
    }
  }
}

async function main(): Promise<void> {
  const metro = await startMetro();
  await Promise.all(Array.from({ length: TOURS_AT_ONCE }, () => takeWaitingTours(metro.url)));
  await metro.stop();
}

void main();
