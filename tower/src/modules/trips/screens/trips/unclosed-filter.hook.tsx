import { UNCLOSED_STATUSES, type TripFilter } from '@haulnote/contract/planning/planning.route';
import { Button } from '@mantine/core';
import { Link } from 'react-router';
import { useText } from '../../../../shared/i18n/text.hook';
import type { Column } from '../../../../shared/ui/paged-table.component';
import { unclosedText } from '../../unclosed.locales';

interface UnclosedFilter {
  options: { value: (typeof UNCLOSED_STATUSES)[number]; label: string }[];
  /** While one of the options is chosen, each row leads straight to its closing. */
  columns: Column<{ id: string }>[];
}

export const useUnclosedFilter = (status: TripFilter['status']): UnclosedFilter => {
  const t = useText(unclosedText);
  const column: Column<{ id: string }> = {
    align: 'right',
    render: ({ id }) => (
      <Button component={Link} to={`/trips/${id}/closing`} variant="default" size="xs">
        {t('closeTrip')}
      </Button>
    ),
  };
  return {
    options: UNCLOSED_STATUSES.map(value => ({ value, label: t(`state.${value}`) })),
    columns: UNCLOSED_STATUSES.some(value => value === status) ? [column] : [],
  };
};
