import { digest } from '../core/access/secrets';

// Release 1.0.0 hashed each write as this JSON, with its keys in this order. Databases hold those
// hashes and phones may still repeat the writes, so nothing here follows a change to the contract.

type Content = Record<string, unknown>;

const pick = (value: unknown, names: string): Content =>
  Object.fromEntries(names.split(' ').map(name => [name, (value as Content)[name]]));

const pickFromEach = (list: unknown, names: string): Content[] =>
  (list as unknown[]).map(each => pick(each, names));

const noteOf = (body: Content): Content => ({
  ...pick(body, 'id deliveryId tripId seenEditedAt outcome occurrenceCode text receiverName'),
  ...pick(body, 'receiverDoc signatureKey acceptancePhone lat lng createdAt'),
  attachments: pickFromEach(body.attachments, 'id kind storageKey name'),
  items: pickFromEach(body.items, 'id deliveredQuantity'),
});

const expenseOf = (body: Content): Content => ({
  ...pick(body, 'id tripId category amount date litres odometer note paidBy'),
  ...pick(body, 'currency receiptKey createdAt'),
});

const stopPlanOf = (body: Content): Content => ({
  customer: pick(body.customer, 'name taxId phone email'),
  addressText: body.addressText,
  pin: body.pin && pick(body.pin, 'lat lng'),
  invoices: pickFromEach(body.invoices, 'number accessKey totalValue issuedAt items id').map(
    invoice => ({ ...invoice, items: pickFromEach(invoice.items, 'description quantity unit id') }),
  ),
});

const contentOf = (write: string, body: Content, targetId?: string): Content | null => {
  const address = { write, params: { id: targetId } };
  switch (write) {
    case '/trips/:id/start':
      return { ...pick(body, 'id odometer at lat lng'), ...address };
    case '/trips/:id/end':
      return { ...pick(body, 'id odometer at lat lng knownDeliveryIds'), ...address };
    case '/delivery-notes':
      return { ...noteOf(body), ...address };
    case '/delivery-notes/:id/acceptance':
      return { ...pick(body, 'id phone'), noteId: targetId, write };
    case '/deliveries/:id/hand-back':
      return { ...pick(body, 'id tripId at'), ...address };
    case '/journey-events':
      return { ...pick(body, 'id tripId type at lat lng note'), ...address };
    case '/expenses':
      return { ...expenseOf(body), ...address };
    case 'chat:send':
      return { ...pick(body, 'id body mediaKey sentAt'), write, driverId: targetId };
    case '/tower/api/trips/:id/advances':
      return { ...pick(body, 'id driverId amount note'), write: `advance ${targetId}` };
    case '/tower/api/trips/:id/deliveries':
      return { id: body.requestId, ...address, plan: stopPlanOf(body) };
    default:
      return null;
  }
};

export const firstReleaseFingerprintOf = (path: string, body: object, targetId?: string): string =>
  digest(JSON.stringify(contentOf(path, body as Content, targetId)));
