import { runCommand } from '../../../server/src/core/setup-error';
import { buildAll } from '../../support/builds';
import { requireChromium } from '../../support/chromium';
import requireDatabase from '../../support/require-database';

export default async () => {
  await requireDatabase();
  await runCommand(async () => {
    requireChromium();
    if (!process.env.SKIP_BUILD) await buildAll();
  });
};
