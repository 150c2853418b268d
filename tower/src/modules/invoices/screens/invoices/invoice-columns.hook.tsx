import { invoiceStageOf } from '@haulnote/contract/invoices/invoice.rule';
import type { InvoiceOrder, InvoiceSummary } from '@haulnote/contract/invoices/invoice.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import { invoiceText } from '@haulnote/presentation/invoices/invoice.locales';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Anchor, Checkbox, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import type { Column, Sorting } from '../../../../shared/ui/paged-table.component';
import { useShipperName } from '../../../shippers';
import { StagePill, StubMark } from '../../components/invoice-marks.component';
import { invoicesText } from '../../invoices.locales';
import type { InvoicesViewModel } from './invoices.view-model';

const oneLine = (text: string | null, mostWidth: number): ReactNode => (
  <Text truncate maw={mostWidth} title={text ?? undefined} c={text ? undefined : 'dimmed'}>
    {text || '—'}
  </Text>
);

export const useInvoiceColumns = ({
  filters: { order = 'newest' },
  setFilters,
  hasSeveralShippers,
  unnamed,
  tick,
}: InvoicesViewModel): Column<InvoiceSummary>[] => {
  const t = useText(invoicesText);
  const fact = useText(invoiceText);
  const label = useText(proofText);
  const byOffice = useText(correctionText)('byOffice');
  const format = useFormat();
  const nameOf = useShipperName();

  const sortingBy = (descending: InvoiceOrder, ascending: InvoiceOrder): Sorting => ({
    direction: ({ [descending]: 'descending', [ascending]: 'ascending' } as const)[order],
    toggle: () => setFilters({ order: order === descending ? ascending : descending }),
  });
  const tickColumn: Column<InvoiceSummary> = {
    width: 40,
    render: ({ id, number }) => (
      <Checkbox
        aria-label={t('select', { number })}
        checked={unnamed?.invoices?.some(ticked => ticked.id === id) ?? false}
        onChange={({ target }) => tick(id, target.checked)}
      />
    ),
  };
  const shipperColumn: Column<InvoiceSummary> = {
    title: label('shipper'),
    render: ({ shipper }) => oneLine(nameOf(shipper), 150),
  };
  return [
    ...(unnamed ? [tickColumn] : []),
    {
      title: fact('invoice'),
      render: ({ id, number }) => (
        <Anchor component={Link} to={`/invoices/${id}`} display="block" truncate maw={110}>
          {number}
        </Anchor>
      ),
    },
    ...(hasSeveralShippers && !unnamed ? [shipperColumn] : []),
    { title: label('customer'), render: ({ customerName }) => oneLine(customerName, 190) },
    {
      title: label('value'),
      align: 'right',
      sorting: sortingBy('highest', 'lowest'),
      render: invoice => format.invoiceValue(invoice) || '—',
    },
    {
      title: fact('result'),
      render: invoice => (
        <>
          <StagePill stage={invoiceStageOf(invoice)} />
          {invoice.isEnteredByOffice && (
            <Text size="xs" c="dimmed">
              {byOffice}
            </Text>
          )}
        </>
      ),
    },
    {
      title: fact('deliveryDate'),
      sorting: sortingBy('newest', 'oldest'),
      render: ({ recordedAt }) => oneLine(recordedAt && format.date(recordedAt), 140),
    },
    { title: label('driver'), render: ({ driverName }) => oneLine(driverName, 110) },
    { title: fact('stub'), render: invoice => <StubMark invoice={invoice} /> },
  ];
};
