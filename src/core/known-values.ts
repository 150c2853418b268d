import { Company } from '@haulnote/contract/auth/auth.schema';
import { ChatMessage } from '@haulnote/contract/chat/chat.schema';
import { partsOfSchema } from '@haulnote/contract/core/schema-parts.util';
import { UNKNOWN } from '@haulnote/contract/core/unknown-value';
import { Attachment } from '@haulnote/contract/deliveries/note.schema';
import { Expense } from '@haulnote/contract/expenses/expense.schema';
import * as v from 'valibot';

const catchAll = <Value extends string>(
  { options }: { options: readonly Value[] },
  value: NoInfer<Value>,
): [readonly string[], string] => [options, value];

/** These enums have a value that stays true of whatever a newer server may add. */
const CATCH_ALLS = new Map([
  catchAll(Attachment.entries.kind, 'file'),
  catchAll(ChatMessage.entries.authorRole, 'tower'),
  catchAll(Company.entries.drivingRules, 'none'),
  catchAll(Expense.entries.category, 'other'),
]);

const isUnknownValue = ({ type, input }: v.BaseIssue<unknown>): boolean =>
  type === 'picklist' && typeof input === 'string';

const withKnownValues = (schema: v.GenericSchema, value: unknown): unknown => {
  const { options, item, entries } = partsOfSchema(schema);
  if (options && typeof value === 'string' && !options.includes(value))
    return CATCH_ALLS.get(options) ?? UNKNOWN;
  if (item && Array.isArray(value)) return value.map(each => withKnownValues(item, each));
  if (entries && value && typeof value === 'object')
    return Object.fromEntries(
      Object.entries(value).map(([name, field]) => [
        name,
        entries[name] ? withKnownValues(entries[name], field) : field,
      ]),
    );
  return value;
};

/**
 * Reads a reply or a socket's payload, or gives undefined if it has another shape. An enum value
 * that this app does not know becomes `UNKNOWN`, which equals no state that offers an action.
 */
export const readKnown = <S extends v.GenericSchema>(
  schema: S,
  received: unknown,
): v.InferOutput<S> | undefined => {
  if (v.is(schema, received)) return received;
  const { issues = [] } = v.safeParse(schema, received);
  return issues.every(isUnknownValue) ? withKnownValues(schema, received) : undefined;
};
