import { commitImport, previewImport } from '@haulnote/contract/imports/import.route';
import { listCompanyTrips } from '@haulnote/contract/planning/planning.route';
import { createCarrier } from './carrier';
import { csvOf, importForm } from './import-files';

export const createImporter = async server => {
  const carrier = await createCarrier(server);
  const { admin } = carrier;
  const trips = async (codeStart = '') => {
    const { rows } = await admin.call(listCompanyTrips, { query: {} });
    return Promise.all(
      rows
        .filter(({ code }) => code.startsWith(codeStart))
        .sort((a, b) => a.code.localeCompare(b.code))
        .map(carrier.readTrip),
    );
  };
  return {
    ...carrier,
    trips,
    preview: (files, choices?) => admin.call(previewImport, importForm(files, choices)),
    commit: (files, choices?) => admin.call(commitImport, importForm(files, choices)),
    importRows: (...rows) => admin.call(commitImport, importForm([csvOf(rows)])),
  };
};

export const numbersOf = ({ deliveries }) =>
  deliveries.map(({ invoices }) => invoices.map(({ number }) => number).join());

export const NO_INVOICE = {
  Invoice: '',
  'Access key': '',
  Value: '',
  Issued: '',
  Item: '',
  Quantity: '',
};
