import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { inNameOrder } from '../../src/lib/order';
import { countryNames } from './countryNames';
import { bundledFacts, readFacts } from './facts';
import { packCircuit } from './packCircuit';

const FOLDER = join(__dirname, '../../src/circuits');

const factsFile = process.argv.at(2);
const facts = factsFile ? readFacts(factsFile) : bundledFacts();

// One circuit a line keeps the file small and its changes readable.
const rows = inNameOrder(facts).map((circuit) => JSON.stringify(packCircuit(circuit)));
writeFileSync(join(FOLDER, 'circuits.json'), `[\n${rows.join(',\n')}\n]\n`);
writeFileSync(join(FOLDER, 'countries.json'), `${JSON.stringify(countryNames(), null, 2)}\n`);
console.log(`Wrote ${rows.length} circuits to ${FOLDER}`);
