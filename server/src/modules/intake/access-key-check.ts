import {
  bareAccessKey,
  hasRightCheckDigit,
  isAccessKey,
  problemOfModel,
} from '@haulnote/contract/deliveries/access-key.rule';
import type { Findings } from './findings';
import type { Origin } from './intake.interface';

/** The key to store. One of another shape is kept, since other countries' invoices have their own. */
export const checkAccessKey = (typed: string, origin: Origin, findings: Findings): string => {
  const key = bareAccessKey(typed);
  if (!isAccessKey(key)) {
    if (typed) findings.warn('not_an_access_key', origin, 'accessKey', typed);
    // A filler such as "n/a" or zeros would make one invoice of all that have it.
    return /[1-9]/.test(typed) ? typed : '';
  }
  const problem = problemOfModel(key.slice(20, 22));
  if (problem) findings.error(problem, origin, 'accessKey', typed);
  else if (!hasRightCheckDigit(key)) findings.warn('wrong_check_digit', origin, 'accessKey', typed);
  return Number(key) === 0 ? '' : key;
};
