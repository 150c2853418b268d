import type { Topic } from '@haulnote/contract/core/live';
import {
  assignShipper,
  exportInvoices,
  getInvoice,
  listInvoices,
  totalInvoices,
} from '@haulnote/contract/invoices/invoice.route';
import { defineDownload, defineRead, defineWrite } from '../../core/repository';

const TOPICS: Topic[] = ['trips', 'returned-stops', 'shippers'];

export const invoicesRepository = {
  list: defineRead(listInvoices, TOPICS),
  totals: defineRead(totalInvoices, TOPICS),
  one: defineRead(getInvoice, TOPICS),
  export: defineDownload(exportInvoices),
  assignShipper: defineWrite(assignShipper),
};
