import { readdirSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import babel from '@babel/core';
import { build, type BuildOptions } from 'esbuild';
import { hermesProgram, runTool } from '../run-tool';

export interface HermesResults {
  passed: number;
  assertions: number;
  /** Tests that need Intl or Node, which this VM lacks. */
  skipped: string[];
  failed: string[];
}

const filesUnder = (folder: string, ending: string): string[] =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(path => path.endsWith(ending))
    .map(path => join(folder, path));

export const findHermesTests = (): string[] => [
  ...filesUnder('contract/src', '.test.ts'),
  ...filesUnder('src', '.hermes.test.ts'),
];

/** One script, in the syntax that React Native's Babel preset leaves for an older Hermes. */
const compile = async (options: BuildOptions): Promise<string> => {
  const { outputFiles } = await build({
    ...options,
    bundle: true,
    write: false,
    target: 'es2020',
    conditions: ['react-native'],
    define: { 'process.env.NODE_ENV': '"production"' },
  });
  const compiled = await babel.transformAsync(outputFiles[0]?.text ?? '', {
    configFile: false,
    presets: [['module:@react-native/babel-preset', { dev: false, enableBabelRuntime: false }]],
  });
  return compiled?.code ?? '';
};

const entryFor = (paths: string[]): string => {
  const loaders = paths.map(
    path =>
      `${JSON.stringify(relative('.', path))}: () => import(${JSON.stringify(resolve(path))})`,
  );
  return `import './test/support/seed-properties'; runner.runFiles({ ${loaders.join()} });`;
};

/** Runs Vitest files on a Hermes VM, by way of a script at `scriptPath`. */
export const runOnHermes = async (paths: string[], scriptPath: string): Promise<HermesResults> => {
  const [runner, tests] = await Promise.all([
    compile({ entryPoints: ['tools/phone/hermes/runner.js'], globalName: 'runner' }),
    compile({
      stdin: { contents: entryFor(paths), resolveDir: '.' },
      external: ['vitest', 'node:*'],
    }),
  ]);
  await writeFile(scriptPath, `${runner}\nvar require = runner.requireExternal;\n${tests}`);
  const output = await runTool(hermesProgram('hermes-engine-cli', 'hermes'), ['-w', scriptPath]);
  const results = /^\{"passed".*/m.exec(output)?.[0];
  if (!results)
    throw new Error(`A test on Hermes waits for something that never comes.\n${output}`);
  return JSON.parse(results);
};
