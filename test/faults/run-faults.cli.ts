import { parseArgs } from 'node:util';
import requireDatabase from '../support/require-database';
import { startTestServer } from '../support/server';
import { simulate } from './simulate';

const { values } = parseArgs({
  options: {
    faults: { type: 'string', default: '100000' },
    seed: { type: 'string', default: '1' },
  },
});

await requireDatabase();
const server = await startTestServer({ LOG_LEVEL: 'silent' });
const { faults, coverage, breaches, dealt } = await simulate(server, {
  faults: Number(values.faults),
  seed: Number(values.seed),
  onProgress: count =>
    process.stdout.isTTY && process.stdout.write(`${count} of ${values.faults} faults\r`),
});
await server.stop();

console.table(faults);
console.table(coverage.records);
console.table(coverage.situations);
const problems = breaches.length > 0 ? breaches : coverage.gaps();
console.log([...problems, `${dealt} faults, ${breaches.length} breaches`].join('\n'));
process.exit(problems.length > 0 ? 1 : 0);
