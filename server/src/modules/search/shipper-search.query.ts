import type { SearchHits } from '@haulnote/contract/search/search.route';
import type { Database } from '../../core/database/database';
import { shipperContains } from './matching.query';

const MOST_SHIPPERS = 3;

// A few digits are far more often an invoice's number than a piece of a tax id.
const COULD_NAME_A_SHIPPER = /\p{L}|(\d\W*){8}/u;

export const searchShippers = async (
  db: Database,
  companyId: string,
  typed: string,
): Promise<SearchHits['shippers']> =>
  COULD_NAME_A_SHIPPER.test(typed)
    ? db
        .selectFrom('shippers')
        .select(['id', 'name', 'taxId'])
        .where('companyId', '=', companyId)
        .where(shipperContains(typed))
        .orderBy('name')
        .limit(MOST_SHIPPERS)
        .execute()
    : [];
