import type { Edit } from '@haulnote/contract/core/edit.rule';
import * as v from 'valibot';
import { parseOrRefuse } from '../../../core/http/api-error';
import type { Transaction } from '../../../core/transaction';
import type { Plan, RegisterPlan } from './register.interface';
import { isEmpty } from './values.rule';

const ADDED_AT_ONCE = 500;

/** How one kind of entry is saved: with the schema and the services of its form. */
interface Form<
  Planned,
  Entries extends v.ObjectEntries,
  Fields = v.InferOutput<v.ObjectSchema<Entries, undefined>>,
> {
  schema: v.ObjectSchema<Entries, undefined>;
  /** A plan's changes, by the form's names. A field that does not change is undefined. */
  fieldsOf(plan: Planned): Partial<Fields>;
  /** Gives their ids, in order. */
  add(tx: Transaction, added: Fields[], plans: Planned[]): Promise<string[]>;
  edit(tx: Transaction, id: string, edit: Edit<Fields>): Promise<void>;
}

export const oneByOne =
  <Fields>(add: (tx: Transaction, fields: Fields) => Promise<{ id: string }>) =>
  async (tx: Transaction, added: readonly Fields[]): Promise<string[]> => {
    const ids: string[] = [];
    for (const fields of added) ids.push((await add(tx, fields)).id);
    return ids;
  };

export const writesOf = <Planned extends Plan, Entries extends v.ObjectEntries>(
  plans: readonly Planned[],
  { schema, fieldsOf, add, edit }: Form<Planned, Entries>,
): Record<'additions' | 'edits', RegisterPlan['writes']> => {
  const added = plans.filter(({ known }) => !known);
  const someFields = v.partial(schema);
  return {
    additions: Array.from(
      { length: Math.ceil(added.length / ADDED_AT_ONCE) },
      (_, part) => async tx => {
        const batch = added.slice(part * ADDED_AT_ONCE, (part + 1) * ADDED_AT_ONCE);
        const ids = await add(
          tx,
          batch.map(plan => parseOrRefuse(schema, fieldsOf(plan))),
          batch,
        );
        batch.forEach((plan, index) => (plan.id = ids[index]));
      },
    ),
    edits: plans.flatMap(plan => {
      const { known, changes } = plan;
      if (!known || isEmpty(changes)) return [];
      return (tx: Transaction) => {
        const changed = Object.entries(fieldsOf(plan)).filter(([, value]) => value !== undefined);
        const to = parseOrRefuse(someFields, Object.fromEntries(changed)) as ReturnType<
          typeof fieldsOf
        >;
        return edit(tx, known.stored.id, { from: known.stored as object, to });
      };
    }),
  };
};
