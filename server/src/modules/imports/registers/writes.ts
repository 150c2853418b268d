import type { Edit } from '@haulnote/contract/core/edit.rule';
import * as v from 'valibot';
import { parseOrRefuse } from '../../../core/http/api-error';
import type { Transaction } from '../../../core/transaction';
import type { Plan, RegisterPlan } from './register.interface';
import { isEmpty } from './values.rule';

const WRITTEN_AT_ONCE = 500;

export type Writes = Record<'additions' | 'edits', RegisterPlan['writes']>;

interface Writers<Fields, Planned = unknown> {
  /** Gives their ids, in order. */
  add(tx: Transaction, added: Fields[], plans: Planned[]): Promise<string[]>;
  edit(tx: Transaction, edits: Map<string, Edit<Fields>>): Promise<void>;
}

type FormSchema<Entries extends v.ObjectEntries> = v.ObjectSchema<Entries, undefined>;
type FieldsOf<Entries extends v.ObjectEntries> = v.InferOutput<FormSchema<Entries>>;

/** How one kind of entry is saved: with the schema and the services of its form. */
interface Form<Planned, Entries extends v.ObjectEntries> extends Writers<
  FieldsOf<Entries>,
  Planned
> {
  schema: FormSchema<Entries>;
  /** A plan's changes, by the form's names. A field that does not change is undefined. */
  fieldsOf(plan: Planned): Partial<FieldsOf<Entries>>;
}

export const oneByOne = <Fields>(
  add: (tx: Transaction, fields: NoInfer<Fields>) => Promise<{ id: string }>,
  edit: (tx: Transaction, id: string, edit: Edit<Fields>) => Promise<void>,
): Writers<Fields> => ({
  add: async (tx, added) => {
    const ids: string[] = [];
    for (const fields of added) ids.push((await add(tx, fields)).id);
    return ids;
  },
  edit: async (tx, edits) => {
    for (const [id, each] of edits) await edit(tx, id, each);
  },
});

const batchesOf = <Item>(items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / WRITTEN_AT_ONCE) }, (_, index) =>
    items.slice(index * WRITTEN_AT_ONCE, (index + 1) * WRITTEN_AT_ONCE),
  );

export const writesOf = <Planned extends Plan, Entries extends v.ObjectEntries>(
  plans: readonly Planned[],
  { schema, fieldsOf, add, edit }: Form<Planned, Entries>,
): Writes => {
  const someFields = v.partial(schema);
  const editOf = (plan: Planned): [string, Edit<FieldsOf<Entries>>] => {
    const changed = Object.entries(fieldsOf(plan)).filter(([, value]) => value !== undefined);
    const to = parseOrRefuse(someFields, Object.fromEntries(changed));
    return [plan.id as string, { from: plan.known?.stored, to } as Edit<FieldsOf<Entries>>];
  };
  const added = plans.filter(({ known }) => !known);
  const edited = plans.filter(({ known, changes }) => known && !isEmpty(changes));
  return {
    additions: batchesOf(added).map(batch => async tx => {
      const fields = batch.map(plan => parseOrRefuse(schema, fieldsOf(plan)));
      const ids = await add(tx, fields, batch);
      batch.forEach((plan, index) => (plan.id = ids[index]));
    }),
    edits: batchesOf(edited).map(batch => tx => edit(tx, new Map(batch.map(editOf)))),
  };
};
