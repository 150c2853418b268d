/** A trip without what other trips and records can change while its `asOf` stays. */
export const ownPartOf = ({ vehicle: _vehicle, driverName: _driverName, ...trip }) => ({
  ...trip,
  stopsMark: null,
  notices: trip.notices.filter(({ kind }) => kind !== 'rest_returned'),
  deliveries: trip.deliveries.map(stop => ({
    ...stop,
    customer: { ...stop.customer, lastReceiverName: null, lastReceiverDoc: null },
    invoices: stop.invoices.map(invoice => ({ ...invoice, stubRequired: null })),
  })),
});
