import { mkdir, rm } from 'node:fs/promises';
import { buildBundle, compileBytecode, findIntruders } from './bundles';
import { findHermesGaps } from './hermes-gaps';
import { findHermesTests, runOnHermes } from './hermes/run-tests';
import { findUnlinked, runCodegen } from './linking';
import { OUTPUT, PLATFORMS, runTool, type Platform } from './run-tool';
import { findTowerParts } from './tower-parts';

const LARGEST_ANDROID_BYTECODE = 5_500_000;

const megabytes = (bytes: number): string => `${(bytes / 1e6).toFixed(2)} MB`;

const report = (claim: string, problems: string[] = []): void => {
  console.log(`${problems.length > 0 ? '✗' : '✓'} ${claim}`);
  problems.forEach(problem => console.log(`    ${problem}`));
  if (problems.length > 0) process.exitCode = 1;
};

const checkLinking = async (): Promise<void> => {
  report('Every native library links on both platforms', await findUnlinked());
  for (const platform of PLATFORMS) {
    await runCodegen(platform);
    report(`${platform}: codegen accepts every library`);
  }
};

const checkMapExport = async (): Promise<void> => {
  await runTool(process.execPath, ['--import', 'tsx', 'tools/map/export-map.cli.ts', OUTPUT]);
  report('The step that adds the map to both builds runs');
};

const checkBundle = async (platform: Platform): Promise<void> => {
  const bundle = await buildBundle(platform);
  const ours = bundle.sources.filter(({ path }) => /^(?!.*node_modules).*\.(js|tsx?)$/.test(path));
  report(
    `${platform}: the bundle holds no development code, login or unfit library`,
    findIntruders(bundle),
  );
  report(`${platform}: the bundle holds none of the Tower's routes or words`, findTowerParts(ours));
  report(`${platform}: our code uses nothing that Hermes lacks`, ours.flatMap(findHermesGaps));
  const size = await compileBytecode(bundle);
  report(
    `${platform}: ${megabytes(size)} of bytecode`,
    platform === 'android' && size > LARGEST_ANDROID_BYTECODE
      ? [`The limit is ${megabytes(LARGEST_ANDROID_BYTECODE)}.`]
      : [],
  );
};

const checkOnHermes = async (): Promise<void> => {
  const results = await runOnHermes(findHermesTests(), `${OUTPUT}/tests.js`);
  report(
    `Hermes: ${results.passed} tests pass, with ${results.assertions} assertions`,
    results.failed,
  );
  results.skipped.forEach(title => console.log(`    Skipped ${title}`));
};

await rm(OUTPUT, { recursive: true, force: true });
await mkdir(OUTPUT, { recursive: true });
await checkLinking();
await checkMapExport();
await Promise.all([...PLATFORMS.map(checkBundle), checkOnHermes()]);
