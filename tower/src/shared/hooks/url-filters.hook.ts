import { useSearchParams } from 'react-router';
import * as v from 'valibot';

export type SetFilters<Filters> = (changes: {
  [Name in keyof Filters]?: Filters[Name] | null | '';
}) => void;

/** A list's filters, kept in the address. One that the schema refuses is ignored; any change returns to the first page. */
export const useUrlFilters = <S extends v.ObjectSchema<v.ObjectEntries, undefined>>(
  schema: S,
): [v.InferInput<S>, SetFilters<v.InferInput<S>>] => {
  const [search, setSearch] = useSearchParams();
  const valid = Object.entries(schema.entries).filter(
    ([name, entry]) => search.has(name) && v.is(entry, search.get(name)),
  );

  const setFilters: SetFilters<v.InferInput<S>> = changes => {
    const next = Object.entries({
      ...Object.fromEntries(new URLSearchParams(window.location.search)),
      after: null,
      ...changes,
    });
    setSearch(next.filter(([, value]) => value) as [string, string][], {
      replace: true,
      preventScrollReset: true,
    });
  };
  return [Object.fromEntries(valid.map(([name]) => [name, search.get(name)])), setFilters];
};
