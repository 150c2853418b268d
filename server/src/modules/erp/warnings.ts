import type { ErpReceipt } from '@haulnote/contract/erp/erp.route';
import type { Finding } from '@haulnote/contract/imports/import.schema';
import { explainProblem, type Change } from '../intake';

type Warning = ErpReceipt['warnings'][number];

export const explainFinding = ({ column, problem }: Finding): Warning => ({
  field: column ?? 'body',
  ...explainProblem(problem),
});

export const explainUnknownField = (field: string): Warning => ({
  field,
  code: 'unknown_field',
  message: 'The server does not know this field, and left it out.',
});

const reasonFor = ({
  question,
  field,
  tripCode,
  customerName,
  invoiceNumber,
  item,
  from,
}: Change): Omit<Warning, 'field'> => {
  switch (question) {
    case 'missing':
      return {
        code: 'not_in_request',
        message:
          field === 'stop'
            ? `The delivery to ${customerName} (${invoiceNumber ?? from}) is on the trip but not in this request. It stays.`
            : `Invoice ${invoiceNumber} is on the delivery to ${customerName} but not in this request. It stays.`,
      };
    case 'redelivery':
      return {
        code: 'came_back',
        message: `Came back from trip ${tripCode}. To send it out again, give it another reference, a later window or a trip that has not started.`,
      };
    case 'conflict':
      return {
        code: 'changed_in_tower',
        message: `The Control Tower keeps its own value${item ? ` for ${item}` : ''}: ${from ?? 'none'}.`,
      };
    default:
      return explainProblem(`already_planned:${tripCode}`);
  }
};

/** Nobody is there to answer for an ERP, so it is told of each change that an operator would be asked about. */
export const explainDeclined = (change: Change): Warning => {
  const { field, origin, question } = change;
  const column = field === 'stop' || field === 'invoice' ? 'invoiceNumber' : field;
  const path = question === 'missing' ? undefined : origin.source.columns[column];
  return { field: path ?? 'deliveries', ...reasonFor(change) };
};
