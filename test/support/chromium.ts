import which from 'which';
import { SetupError } from '../../server/src/core/setup-error';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const findChromium = () =>
  (process.env.CHROMIUM_PATH ? [process.env.CHROMIUM_PATH] : NAMES)
    .map(name => which.sync(name, { nothrow: true }))
    .find(Boolean) ?? undefined;

export const requireChromium = () => {
  const path = findChromium();
  if (!path)
    throw new SetupError(
      'Chromium was not found. Put it on PATH, or set CHROMIUM_PATH to its executable.',
    );
  return path;
};
