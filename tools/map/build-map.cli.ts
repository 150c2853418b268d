import { runCommand } from '../../server/src/core/setup-error';
import { buildMap } from './build-map';

await runCommand(() => buildMap(process.argv.slice(2), console.log));
