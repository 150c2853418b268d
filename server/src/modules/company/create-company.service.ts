import type { Company } from '@haulnote/contract/auth/auth.schema';
import type { Database } from '../../core/database/database';
import { starterOccurrences } from './starter-occurrences.locales';

/** Adds a company with the starter occurrences in its language, and gives its id. */
export const insertCompany = async (
  db: Database,
  company: Omit<Company, 'id' | 'categoryLimits'> & { id?: string },
): Promise<string> => {
  const { id } = await db
    .insertInto('companies')
    .values(company)
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('occurrenceTypes')
    .values(starterOccurrences(company.language).map(type => ({ ...type, companyId: id })))
    .execute();
  return id;
};
