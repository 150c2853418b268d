import { DELIVERY_STATUSES } from '@haulnote/contract/deliveries/delivery.schema';
import { OFF_TRIP_PLACES } from '@haulnote/contract/planning/stop.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLocationOutline } from 'react-icons/io5';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { ExportMenu } from '../../../../shared/ui/export-menu.component';
import { FilterChips } from '../../../../shared/ui/filter-chips.component';
import { Page } from '../../../../shared/ui/page.component';
import { PagedTable } from '../../../../shared/ui/paged-table.component';
import { SearchBox } from '../../../../shared/ui/search-box.component';
import { DriverDaysFilter } from '../../../accounts';
import { CustomerSelect } from '../../components/customer-select.component';
import { ReturnedBanner } from '../../components/returned-stops.component';
import { SelectionBar } from '../../components/selection-bar.component';
import { deliveriesText } from '../../deliveries.locales';
import { useDeliveriesViewModel } from './deliveries.view-model';
import { useDeliveryColumns } from './delivery-columns.hook';

export const DeliveriesScreen = (): ReactNode => {
  const t = useText(deliveriesText);
  const term = useText(termText);
  const label = useText(stopText);
  const common = useText(commonText);
  const { filters, setFilters, page, selection, exportList } = useDeliveriesViewModel();
  const columns = useDeliveryColumns(selection);

  return (
    <Page title={t('title')} actions={<ExportMenu download={exportList} filters={filters} />}>
      <FilterChips
        label={label('status')}
        options={[
          { value: '', label: common('all') },
          ...DELIVERY_STATUSES.map(value => ({ value, label: term(`status.${value}`) })),
          ...OFF_TRIP_PLACES.map(value => ({ value, label: t(value) })),
        ]}
        value={filters.status}
        onChange={status => setFilters({ status })}
      />
      <Group gap="xs">
        <SearchBox
          label={t('invoiceHint')}
          value={filters.invoice}
          onChange={invoice => setFilters({ invoice })}
        />
        <CustomerSelect
          id={filters.customerId}
          onChange={customerId => setFilters({ customerId })}
        />
        <DriverDaysFilter filters={filters} setFilters={setFilters} />
      </Group>
      {filters.status !== 'returned' && <ReturnedBanner />}
      {selection && <SelectionBar {...selection} />}
      <PagedTable
        query={page}
        columns={columns}
        empty={{ icon: IoLocationOutline, title: t('empty'), hint: t('emptyHint') }}
      />
    </Page>
  );
};
