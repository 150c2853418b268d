import { basename } from 'node:path';
import type { Source } from './bundles';

/** The words in `presentation/` that a driver reads. The rest are the Tower's and the server's. */
const DRIVER_WORDS = [
  'acceptance-trouble',
  'bring-back',
  'chat',
  'correction',
  'driving',
  'expense',
  'load-state',
  'logbook',
  'map',
  'privacy',
  'problem',
  'problem-type',
  'settlement',
  'term',
  'timesheet',
].map(name => `${name}.locales.ts`);

const holdsTowerWords = ({ path }: Source): boolean =>
  /^presentation\/.*\.locales\.ts$/.test(path) && !DRIVER_WORDS.includes(basename(path));

const holdsTowerRoute = ({ text }: Source): boolean =>
  /access: '(operator|admin|erp)'|path: ['`]\/(tower|erp)\//.test(text);

/** Metro takes a file whole, with all that it imports, so a driver's route needs a file apart. */
export const findTowerParts = (sources: Source[]): string[] =>
  sources
    .filter(source => holdsTowerWords(source) || holdsTowerRoute(source))
    .map(({ path }) => path);
