import { existsSync } from 'node:fs';
import { packages } from '../../package-lock.json';
import { OUTPUT, PLATFORMS, runReactNative, runTool, type Platform } from './run-tool';

interface Linking {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Autolinking sees only package.json, so a native library that another one brings in is left out. */
export const findUnlinked = async (): Promise<string[]> => {
  const { dependencies }: Linking = JSON.parse(await runReactNative(['config']));
  return Object.keys(packages)
    .filter(path => path.startsWith('node_modules/') && existsSync(`${path}/android/src/main`))
    .map(path => path.replace('node_modules/', ''))
    .flatMap(name =>
      PLATFORMS.filter(platform => !dependencies[name]?.platforms[platform]).map(
        platform => `${name} is not linked on ${platform}.`,
      ),
    );
};

export const runCodegen = (platform: Platform): Promise<string> =>
  runTool(process.execPath, [
    'node_modules/react-native/scripts/generate-codegen-artifacts.js',
    ...['-p', '.', '-t', platform, '-o', `${OUTPUT}/codegen-${platform}`],
  ]);
