import { LISTED_STATES, NO_SHIPPER } from '@haulnote/contract/invoices/invoice.schema';
import { invoiceText } from '@haulnote/presentation/invoices/invoice.locales';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Checkbox, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { Slot } from '../../../../shared/slot.component';
import { ExportMenu } from '../../../../shared/ui/export-menu.component';
import { FilterChips } from '../../../../shared/ui/filter-chips.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { DriverDaysFilter } from '../../../accounts';
import { ShipperSelect, ShippersLink } from '../../../shippers';
import { AssignShipperButton } from '../../components/assign-shipper.component';
import { TotalsLine } from '../../components/totals-line.component';
import { invoicesText } from '../../invoices.locales';
import { useInvoiceColumns } from './invoice-columns.hook';
import { useInvoicesViewModel } from './invoices.view-model';

export const InvoicesScreen = (): ReactNode => {
  const t = useText(invoicesText);
  const fact = useText(invoiceText);
  const label = useText(proofText);
  const common = useText(commonText);
  const model = useInvoicesViewModel();
  const { filters, setFilters, page, totals, exportList, hasSeveralShippers, unnamed } = model;
  const columns = useInvoiceColumns(model);

  return (
    <Page
      title={t('title')}
      actions={
        <>
          <ShippersLink />
          <ExportMenu download={exportList} filters={filters} />
          <Slot name="invoiceListActions" />
        </>
      }
    >
      <Group justify="space-between">
        <FilterChips
          label={fact('result')}
          options={[
            { value: '', label: common('all') },
            ...LISTED_STATES.map(value => ({ value, label: fact(`state.${value}`) })),
          ]}
          value={filters.state}
          onChange={state => setFilters({ state })}
        />
        <Checkbox
          label={t('stubMissing')}
          checked={Boolean(filters.stub)}
          onChange={({ target }) => setFilters({ stub: target.checked ? 'missing' : null })}
        />
      </Group>
      <Group gap="xs">
        <SearchBox
          label={t('search')}
          value={filters.invoice}
          onChange={invoice => setFilters({ invoice })}
        />
        {(hasSeveralShippers || filters.shipperId) && (
          <ShipperSelect
            clearable
            flex="1 1 150px"
            maw={300}
            comboboxProps={{ width: 340, position: 'bottom-start' }}
            aria-label={label('shipper')}
            placeholder={t('allShippers')}
            first={[{ value: NO_SHIPPER, label: t('noShipper') }]}
            value={filters.shipperId}
            onChange={shipperId => setFilters({ shipperId })}
          />
        )}
        <DriverDaysFilter filters={filters} setFilters={setFilters} />
      </Group>
      <Group justify="space-between" my={-4}>
        <TotalsLine totals={totals} />
        {unnamed && <AssignShipperButton {...unnamed} />}
      </Group>
      <PagedTable
        isCompact
        query={page}
        columns={columns}
        empty={{ icon: IoDocumentTextOutline, title: t('empty'), hint: t('emptyHint') }}
      />
    </Page>
  );
};
