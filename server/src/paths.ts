import { fileURLToPath } from 'node:url';

// This file lies one folder below server/, both as source and in the build.
const fromServer = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, String(import.meta.url)));

const isSource = String(import.meta.url).endsWith('.ts');

export const PATHS = {
  taskWorker: fromServer(isSource ? 'src/task.worker.ts' : 'dist/task.worker.js'),
  migrations: fromServer('migrations'),
  towerBuild: fromServer('../tower/dist'),
  assets: fromServer('../assets'),
};
