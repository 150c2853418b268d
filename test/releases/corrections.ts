/** By address. Release 1.0.0 offered these sites the receiver of another with the same tax id or name. */
const OWN_LAST_RECEIVERS = {
  'Rua Álvares de Castro, 420 – Maricá': { lastReceiverName: null, lastReceiverDoc: null },
  'Rua Abreu Rangel, 12, fundos – Maricá': {
    lastReceiverName: 'Maria',
    lastReceiverDoc: '12.345.678-9',
  },
};

/** A release's answers, with the right value wherever it gave a wrong one. */
export const withCorrections = answers =>
  JSON.parse(JSON.stringify(answers), (_, value) =>
    value?.customer
      ? { ...value, customer: { ...value.customer, ...OWN_LAST_RECEIVERS[value.addressText] } }
      : value,
  );
