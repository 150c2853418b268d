import { MOST_PACK_INVOICES } from '@haulnote/contract/packs/pack.schema';
import { ApiError } from '../../core/http/api-error';

export const checkPackSize = (invoiceCount: number): void => {
  if (invoiceCount === 0) throw new ApiError('nothing_to_pack');
  if (invoiceCount > MOST_PACK_INVOICES)
    throw new ApiError('too_many_invoices', {
      message: `A pack holds at most ${MOST_PACK_INVOICES} invoices. Choose a shorter period.`,
    });
};
