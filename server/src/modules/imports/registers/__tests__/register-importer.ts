import { REGISTER_ROUTES } from '@haulnote/contract/imports/register.route';
import { fileOf, importForm } from '../../../../../../test/support/import-files';

/** Sends rows under these titles, as a CSV file with semicolons. */
export const importerOf = (client, register, titles) => {
  const send = step => (rows, choices?) =>
    client.call(
      REGISTER_ROUTES[register][step],
      importForm([fileOf('list.csv', [titles, ...rows].join('\n'))], choices),
    );
  return { preview: send('preview'), commit: send('commit') };
};

export const changesIn = ({ changes }) =>
  changes.map(({ field, from, to, question, isTaken }) =>
    [`${field}: ${from} → ${to}`, question, isTaken ? 'taken' : 'left'].filter(Boolean).join(', '),
  );

export const problemsIn = findings =>
  findings.map(({ problem, row, column }) => [row, column, problem].filter(Boolean).join(' '));

export const NOTHING_NEW = { isReady: true, added: 0, updated: 0, changes: [] };
