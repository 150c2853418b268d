import {
  assignShipper,
  exportInvoices,
  getInvoice,
  listInvoices,
  totalInvoices,
} from '@haulnote/contract/invoices/invoice.route';
import { notFound } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { loadCompany } from '../company';
import { giveShipper } from './assign-shipper.service';
import { sendInvoiceExport } from './invoice-export.task';
import { pageInvoices, sumInvoices } from './invoice-list.query';
import { loadInvoiceResults } from './invoice-result.query';

export const invoicesModule: ServerModule = {
  endpoints: [
    handle(listInvoices, async ({ actor, query }, { db }) =>
      pageInvoices(db, await loadCompany(db, actor.companyId), query),
    ),
    handle(totalInvoices, async ({ actor, query }, { db }) => ({
      totals: await sumInvoices(db, await loadCompany(db, actor.companyId), query),
    })),
    handle(exportInvoices, sendInvoiceExport),
    handle(getInvoice, async ({ actor, params }, { db }) => {
      const [invoice] = await loadInvoiceResults(db, actor.companyId, [params.id]);
      if (!invoice) throw notFound();
      return invoice;
    }),
    handle(assignShipper, ({ actor, body }, services) =>
      transact(services, actor, tx => giveShipper(tx, body)),
    ),
  ],
};
