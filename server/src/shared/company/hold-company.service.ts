import type { CompanyWork } from '../../core/work';

/** Makes changes take turns when their rule spans several rows, such as "one must remain". */
export const holdCompany = async ({ db, companyId }: CompanyWork): Promise<void> => {
  await db
    .selectFrom('companies')
    .select('id')
    .where('id', '=', companyId)
    .forNoKeyUpdate()
    .execute();
};
