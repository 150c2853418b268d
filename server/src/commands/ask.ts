import { text as readAll } from 'node:stream/consumers';
import { parseArgs } from 'node:util';
import * as prompts from '@clack/prompts';
import { findProblems } from '@haulnote/contract/core/problem';
import { NewPassword } from '@haulnote/contract/core/value.schema';
import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import * as v from 'valibot';
import { SetupError } from '../core/setup-error';

export interface Asker<Flag extends string> {
  /** The flag's value, or else the answer to a prompt. With no terminal, the suggestion stands. */
  value<Value>(
    flag: Flag,
    schema: v.GenericSchema<string, Value>,
    suggestion?: string,
  ): Promise<Value>;
  /** Never a flag, which would stay in the shell's history and show in the process list. */
  newPassword(): Promise<string>;
}

const PIPED_PASSWORD = 'The password is asked for or, with no terminal, read from standard input.';

const faultOf = (schema: v.GenericSchema, typed = ''): string | undefined => {
  const { body } = findProblems(schema, typed);
  return body && describeProblem(body);
};

const answerTo = async (prompt: Promise<string | symbol>): Promise<string> => {
  const answer = await prompt;
  if (typeof answer !== 'string') throw new SetupError('Cancelled. Nothing was changed.');
  return answer;
};

const newPassword = async (): Promise<string> => {
  if (!process.stdin.isTTY) {
    const piped = (await readAll(process.stdin)).replace(/\r?\n.*/s, '');
    const fault = faultOf(NewPassword, piped);
    if (fault) throw new SetupError(`Password: ${fault}. ${PIPED_PASSWORD}`);
    return piped;
  }
  const password = await answerTo(
    prompts.password({ message: 'New password', validate: typed => faultOf(NewPassword, typed) }),
  );
  return answerTo(
    prompts.password({
      message: 'The same password again',
      clearOnError: true,
      validate: typed => (typed === password ? undefined : 'The two passwords differ'),
    }),
  );
};

/** Reads a command's flags, given with what each means. `--help` prints them and ends the process. */
export const createAsker = <Flag extends string>(
  script: string,
  meanings: Record<Flag, string>,
): Asker<Flag> => {
  const usage = [
    `Usage: npm run ${script} -- [flags]`,
    ...Object.entries(meanings).map(([flag, meaning]) => `  --${flag.padEnd(15)}${meaning}`),
    `A flag that is left out is asked for. ${PIPED_PASSWORD}`,
  ].join('\n');
  const options = Object.fromEntries(
    Object.keys(meanings).map(flag => [flag, { type: 'string' as const }]),
  );

  let flags: Record<string, unknown>;
  try {
    flags = parseArgs({ options: { ...options, help: { type: 'boolean' } } }).values;
  } catch (error) {
    throw new SetupError(`${(error as Error).message}\n${usage}`);
  }
  if (flags.help) {
    console.log(usage);
    process.exit(0);
  }

  const value: Asker<Flag>['value'] = async (flag, schema, suggestion) => {
    const message = meanings[flag];
    const validate = (typed?: string): string | undefined => faultOf(schema, typed);
    const answer =
      (flags[flag] as string | undefined) ??
      (process.stdin.isTTY
        ? await answerTo(prompts.text({ message, initialValue: suggestion, validate }))
        : suggestion);
    const fault = answer === undefined ? 'This flag is missing' : validate(answer);
    if (fault) throw new SetupError(`--${flag}: ${fault}. ${message}.`);
    return v.parse(schema, answer);
  };
  return { value, newPassword };
};
