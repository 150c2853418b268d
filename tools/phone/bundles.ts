import { readFile, stat } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import { relative, sep } from 'node:path';
import accounts from '../../dev/accounts.json';
import {
  hermesProgram,
  OUTPUT,
  PLATFORMS,
  runReactNative,
  runTool,
  type Platform,
} from './run-tool';

export interface Source {
  /** From the project's root. */
  path: string;
  text: string;
}

export interface Bundle {
  platform: Platform;
  path: string;
  sources: Source[];
}

// Set, so that the bundler leaves out no code that a real build would carry.
const SETTINGS = {
  HAULNOTE_SERVER_URL: 'https://haulnote.example',
  HAULNOTE_SENTRY_DSN: 'https://key@sentry.example/1',
  HAULNOTE_GOOGLE_MAPS_KEY: 'key',
};

/** Android's are those in android/app/build.gradle. */
const HERMES_FLAGS: Record<Platform, string[]> = {
  android: ['-O', '-output-source-map', '-fstrip-function-names'],
  ios: ['-O', '-output-source-map'],
};

const NOT_FOR_PHONES =
  /^(dev|test|bench|tools|server|tower)\/|\/__tests__\/|node_modules\/react-(native-web|dom)\//;

/** It gives invalid dates on Hermes, and wrong years on iOS. */
const BROKEN_ON_HERMES = /node_modules\/dayjs\/(esm\/)?plugin\/timezone/;

const WORKERS = Math.ceil(availableParallelism() / PLATFORMS.length);

/** With the flags that Gradle and Xcode pass for a release. */
export const buildBundle = async (platform: Platform): Promise<Bundle> => {
  const path = `${OUTPUT}/${platform}.bundle`;
  await runReactNative(
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
      ...['--dev', 'false', '--minify', 'false', '--max-workers', String(WORKERS)],
      ...['--bundle-output', path, '--sourcemap-output', `${path}.map`],
      ...['--assets-dest', `${OUTPUT}/assets-${platform}`],
    ],
    SETTINGS,
  );
  const map: { sources: string[]; sourcesContent: string[] } = JSON.parse(
    await readFile(`${path}.map`, 'utf8'),
  );
  const sources = map.sources.map((source, index) => ({
    path: relative('.', source).replaceAll(sep, '/'),
    text: map.sourcesContent[index] ?? '',
  }));
  return { platform, path, sources };
};

export const findIntruders = ({ sources }: Pick<Bundle, 'sources'>): string[] =>
  sources
    .filter(
      ({ path, text }) =>
        NOT_FOR_PHONES.test(path) ||
        BROKEN_ON_HERMES.test(path) ||
        accounts.some(({ email, password }) => text.includes(email) || text.includes(password)),
    )
    .map(({ path }) => path);

/** Gives the size in bytes. Rejects on syntax or a regular expression that Hermes cannot read. */
export const compileBytecode = async ({
  path,
  platform,
}: Omit<Bundle, 'sources'>): Promise<number> => {
  await runTool(hermesProgram('hermes-compiler/hermesc', 'hermesc'), [
    ...HERMES_FLAGS[platform],
    ...['-w', '-max-diagnostic-width=120', '-emit-binary', '-out', `${path}.hbc`, path],
  ]);
  return (await stat(`${path}.hbc`)).size;
};
