import {
  cancelErpTrip,
  findErpInvoices,
  getErpInvoiceProof,
  withdrawErpInvoice,
} from '@haulnote/contract/erp/erp-invoice.route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { changeHandler } from '../../core/change-handler';
import { ApiError, invalid } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import type { Transaction } from '../../core/transaction';
import { findInvoiceIds, loadInvoiceResults, withdrawInvoice } from '../invoices';
import { sendInvoiceProof } from '../proof';
import { cancelTrip, lockTrip } from '../trips';
import { inIntakeTurn } from './intake-turn.service';

const cancelUnfinishedTrip = async (
  tx: Transaction,
  id: string,
  { reason }: { reason?: string },
): Promise<void> => {
  if ((await lockTrip(tx, id)).status === 'finished') throw new ApiError('trip_closed');
  await cancelTrip(tx, id, reason);
};

export const erpInvoicesModule: ServerModule = {
  endpoints: [
    handle(findErpInvoices, async ({ actor: { companyId }, query }, { db }) => {
      if (!query.accessKey && !query.number)
        throw invalid({ accessKey: 'required', number: 'required' });
      const ids = await findInvoiceIds(db, companyId, query);
      return { invoices: await loadInvoiceResults(db, companyId, ids) };
    }),
    handle(getErpInvoiceProof, sendInvoiceProof),
    handle(withdrawErpInvoice, ({ actor, params }, services) =>
      inIntakeTurn(services, actor, tx => withdrawInvoice(tx, params.id).then(() => DONE)),
    ),
    handle(cancelErpTrip, changeHandler(cancelUnfinishedTrip)),
  ],
};
