import { execFile } from 'node:child_process';

/** Runs a program with only these settings, and gives its exit code and all that it printed. */
export const runProgram = (
  program: string,
  args: string[],
  { environment = {}, input = '', cwd = undefined } = {},
) =>
  new Promise<{ code: number; output: string }>(resolve => {
    const env = { PATH: process.env.PATH, ...environment };
    const child = execFile(program, args, { env, cwd }, (_, stdout, stderr) =>
      resolve({ code: child.exitCode, output: (stdout + stderr).trim() }),
    );
    // A program may end without reading its input.
    child.stdin.on('error', () => undefined).end(input);
  });

export const COMPANY_FLAGS = [
  '--name=Cargas Horizonte',
  '--country=br',
  '--currency=brl',
  '--time-zone=America/Sao_Paulo',
  '--admin-name=Helena Prado',
  '--admin-email=helena@horizonte.example',
];
