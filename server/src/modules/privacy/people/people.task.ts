import { defineTask } from '../../../core/tasks/task';
import { loadHoldings } from './holdings.query';
import type { PersonRequest } from './request';
import { loadScope } from './scope.query';
import { searchPeople } from './search.query';

// Both read all of a company's notes and revisions, so they take turns like any other heavy work.

export const findPeopleTask = defineTask({
  name: 'find-people',
  file: import.meta.url,
  length: 'seconds',
  run: (typed: string, { db, companyId }) => searchPeople(db, companyId, typed),
});

export const holdingsTask = defineTask({
  name: 'count-holdings',
  file: import.meta.url,
  length: 'seconds',
  run: async ({ actor, person }: PersonRequest, { db, companyId }) =>
    loadHoldings(db, await loadScope(db, companyId, person), actor.id),
});
