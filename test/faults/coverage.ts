import { KINDS } from './record-kinds';

/** The stored records that are rare enough for a run to miss them. */
const RARE_RECORDS = {
  'a late start': (kindName, { flag }) => kindName === 'start' && flag,
  'a postponed start': (kindName, { wasPostponed }) => kindName === 'start' && wasPostponed,
  'a late end': (kindName, { flag }) => kindName === 'end' && flag,
  'a late note': (kindName, { flag }) => kindName === 'note' && flag,
  'a partial delivery': (kindName, { items }) => kindName === 'note' && items.length > 0,
  'a refused invoice': (kindName, { outcome, invoices }) =>
    kindName === 'note' &&
    outcome === 'partial' &&
    invoices?.some(each => each.outcome === 'refused'),
  'a note that missed an edit': (kindName, { missedEdit }) => kindName === 'note' && missedEdit,
};

/** Each counts only if it came mid-trip, with a queued record whose reply was lost. */
export const UPGRADES = {
  appFirst: 'the app upgraded before the server',
  serverFirst: 'the server upgraded before the app',
  appSecond: 'the app upgraded after the server',
  serverSecond: 'the server upgraded after the app',
};

/** What a run has really tried, since finding no breach says nothing about the rest. */
export const createCoverage = () => {
  const records: Record<string, number> = {};
  const situations = Object.fromEntries(
    [...Object.keys(RARE_RECORDS), ...Object.values(UPGRADES)].map(name => [name, 0]),
  );
  const valuesByField = new Map<string, Set<string>>(
    Object.values(KINDS).flatMap(({ name, schema }) =>
      Object.keys(schema.entries)
        .filter(field => field !== 'id')
        .map(field => [`${name}.${field}`, new Set()]),
    ),
  );

  const noteValue = (field: string, value: unknown) => {
    const values = valuesByField.get(field) ?? new Set();
    if (value !== null && values.size < 2) values.add(JSON.stringify(value));
    valuesByField.set(field, values);
  };

  return {
    records,
    situations,
    noteCompared: (kind, fields, stored) => {
      records[kind.name] = (records[kind.name] ?? 0) + 1;
      for (const [field, value] of Object.entries(fields))
        noteValue(`${kind.name}.${field}`, value);
      for (const [name, isOne] of Object.entries(RARE_RECORDS))
        if (isOne(kind.name, stored)) situations[name]++;
    },
    gaps: () => [
      ...[...valuesByField]
        .filter(([, values]) => values.size < 2)
        .map(([field]) => `${field} was not compared with two different values`),
      ...Object.keys(situations)
        .filter(name => situations[name] === 0)
        .map(name => `the run never had ${name}`),
    ],
  };
};
