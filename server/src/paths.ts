import { fileURLToPath } from 'node:url';

// This file lies one folder below server/, both as source and in the build.
const fromServer = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, String(import.meta.url)));

export const PATHS = {
  migrations: fromServer('migrations'),
  towerBuild: fromServer('../tower/dist'),
  assets: fromServer('../assets'),
};
