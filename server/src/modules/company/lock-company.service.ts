import type { CompanyTransaction } from '../../core/transaction';

/** Makes changes take turns when their rule spans several rows, such as "one must remain". */
export const lockCompany = async ({ db, companyId }: CompanyTransaction): Promise<void> => {
  await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
};
