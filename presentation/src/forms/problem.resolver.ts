import { set, type FieldValues, type Resolver } from 'react-hook-form';
import { hasProblems, type Problems } from '@haulnote/contract/core/problem';

/** Lets a form be checked by the contract's schemas and rules. An error's message is its problem code. */
export const problemResolver =
  <Values extends FieldValues>(check: (values: Values) => Problems): Resolver<Values> =>
  values => {
    const problems = check(values);
    if (!hasProblems(problems)) return { values, errors: {} };
    const errors = {};
    for (const [path, message] of Object.entries(problems))
      set(errors, path, { type: 'problem', message });
    return { values: {}, errors };
  };
