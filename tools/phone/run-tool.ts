import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const OUTPUT = '.cache/check-phone';

const HERMES_FOLDERS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin',
  linux: 'linux64-bin',
  win32: 'win64-bin',
};

export const hermesProgram = (packageFolder: string, name: string): string =>
  `node_modules/${packageFolder}/${HERMES_FOLDERS[process.platform]}/${name}`;

/** Gives what the tool printed. Rejects, with its messages, if it fails. */
export const runTool = async (
  program: string,
  args: string[],
  env?: Record<string, string>,
): Promise<string> => {
  const options = { env: { ...process.env, ...env }, maxBuffer: Infinity };
  return (await promisify(execFile)(program, args, options)).stdout;
};

export const runReactNative = (args: string[], env?: Record<string, string>): Promise<string> =>
  runTool(process.execPath, ['node_modules/react-native/cli.js', ...args], env);
