import { execFileSync, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, symlinkSync } from 'node:fs';
import { join, resolve } from 'node:path';

const CHECKOUTS = resolve('.cache/releases');

const unpack = (commit: string, workspaces: string[], folder: string) => {
  const archive = execFileSync('git', ['archive', commit], { maxBuffer: Infinity });
  execFileSync('tar', ['-xf', '-', '-C', folder], { input: archive });
  // A release imports its own workspaces, and the libraries that this clone has installed.
  mkdirSync(join(folder, 'node_modules/@haulnote'), { recursive: true });
  for (const name of workspaces)
    symlinkSync(`../../${name}`, join(folder, 'node_modules/@haulnote', name));
  symlinkSync('../../../../server/node_modules', join(folder, 'server/node_modules'));
};

/** The folder that holds a release's source, taken from git history on first use. */
export const checkOut = ({ name, commit, workspaces }) => {
  const folder = join(CHECKOUTS, commit);
  if (existsSync(folder)) return folder;
  if (spawnSync('git', ['cat-file', '-e', `${commit}^{commit}`]).status !== 0)
    throw new Error(
      `The fault simulation runs Haulnote ${name} from commit ${commit}, which this clone lacks. ` +
        'Run "git fetch --unshallow", or clone the whole history.',
    );

  mkdirSync(CHECKOUTS, { recursive: true });
  const unfinished = mkdtempSync(`${folder}-`);
  try {
    unpack(commit, workspaces, unfinished);
    if (!existsSync(folder)) renameSync(unfinished, folder);
  } finally {
    rmSync(unfinished, { recursive: true, force: true });
  }
  return folder;
};
