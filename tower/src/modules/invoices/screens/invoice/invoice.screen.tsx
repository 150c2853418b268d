import { invoiceStageOf } from '@haulnote/contract/invoices/invoice.rule';
import type { InvoiceResult } from '@haulnote/contract/invoices/invoice.schema';
import { invoiceText } from '@haulnote/presentation/invoices/invoice.locales';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Button, Card, Grid, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { useFormat, useIdentifiers, useText } from '../../../../shared/i18n/text.hook';
import { Slot } from '../../../../shared/slot.component';
import { Fact } from '../../../../shared/ui/fact.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { Page } from '../../../../shared/ui/page.component';
import { useShipperName } from '../../../shippers';
import { InvoiceHistory } from '../../components/invoice-history.component';
import { StagePill, StubMark } from '../../components/invoice-marks.component';
import { useInvoiceViewModel } from './invoice.view-model';

const InvoiceFacts = ({ invoice }: { invoice: InvoiceResult }): ReactNode => {
  const t = useText(invoiceText);
  const label = useText(proofText);
  const format = useFormat();
  const written = useIdentifiers();
  const shipperName = useShipperName()(invoice.shipper);
  return (
    <Card>
      <Stack gap="sm">
        {shipperName && <Fact label={label('shipper')}>{shipperName}</Fact>}
        <Fact label={label('customer')}>
          {invoice.customerName}
          <div>{written.taxId(invoice.customerTaxId)}</div>
        </Fact>
        <Fact label={label('address')}>{written.address(invoice.addressText)}</Fact>
        <SimpleGrid cols={2} verticalSpacing="sm">
          <Fact label={label('value')}>{format.invoiceValue(invoice)}</Fact>
          <Fact label={label('invoiceDate')}>
            {invoice.issuedAt && format.day(invoice.issuedAt)}
          </Fact>
          <Fact label={t('series')}>{invoice.series}</Fact>
          <Fact label={t('stub')}>
            <StubMark invoice={invoice} />
          </Fact>
        </SimpleGrid>
        {invoice.accessKey && (
          <Fact label={label('accessKey')}>{invoice.accessKey.replace(/.{4}/g, '$& ')}</Fact>
        )}
      </Stack>
    </Card>
  );
};

export const InvoiceScreen = (): ReactNode => {
  const label = useText(proofText);
  const { query, saveProof, isSavingProof } = useInvoiceViewModel();
  return (
    <Loaded query={query}>
      {invoice => (
        <Page
          title={label('invoice', { number: invoice.number })}
          badge={<StagePill stage={invoiceStageOf(invoice)} />}
          actions={
            invoice.visits.some(({ note }) => !note.flag) && (
              <Button
                loading={isSavingProof}
                leftSection={<IoDownloadOutline size={18} aria-hidden />}
                onClick={saveProof}
              >
                {label('download')}
              </Button>
            )
          }
        >
          <Grid>
            <Grid.Col span={{ base: 12, md: 8 }}>
              <InvoiceHistory invoice={invoice} />
            </Grid.Col>
            <Grid.Col span={{ base: 12, md: 4 }}>
              <Stack>
                <InvoiceFacts invoice={invoice} />
                <Slot name="invoicePacks" invoiceId={invoice.id} />
              </Stack>
            </Grid.Col>
          </Grid>
        </Page>
      )}
    </Loaded>
  );
};
