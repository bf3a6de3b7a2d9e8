import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inNameOrder } from '../../src/circuits/browse';
import { countryNames } from './countryNames';
import { factsFileSchema } from './facts';
import { packCircuit } from './packCircuit';

const FOLDER = join(__dirname, '../../src/circuits');

const factsFile = process.argv[2];
if (!factsFile) {
  console.error('Usage: npx tsx dev/circuitList/main.ts FACTS.json');
  process.exit(1);
}

const facts = factsFileSchema.parse(JSON.parse(readFileSync(factsFile, 'utf8')));

// One circuit a line keeps the file small and its changes readable.
const rows = inNameOrder(facts).map((circuit) => JSON.stringify(packCircuit(circuit)));
writeFileSync(join(FOLDER, 'circuits.json'), `[\n${rows.join(',\n')}\n]\n`);
writeFileSync(join(FOLDER, 'countries.json'), `${JSON.stringify(countryNames(), null, 2)}\n`);
console.log(`Wrote ${rows.length} circuits to ${FOLDER}`);
