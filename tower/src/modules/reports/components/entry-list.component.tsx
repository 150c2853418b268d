import { ENTRY_SETS } from '@haulnote/contract/reports/figure.rule';
import type { EntryFilter } from '@haulnote/contract/reports/report.schema';
import { Button, Group, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { Loaded } from '../../../shared/ui/loaded.component';
import { RowsTable } from '../../../shared/ui/paged-table.component';
import { useEntryColumns } from '../hooks/entry-columns.hook';
import { reportsText } from '../reports.locales';
import { reportsRepository, REST_MS } from '../reports.repository';

/** It turns its own pages, since `after` in the address is the report's. */
export const EntryList = ({ filter }: { filter: EntryFilter }): ReactNode => {
  const t = useText(reportsText);
  const common = useText(commonText);
  const columns = useEntryColumns(ENTRY_SETS[filter.set].lists);
  const [cursors, setCursors] = useState<string[]>([]);
  const query = { ...filter, after: cursors.at(-1) };
  const page = useLiveQuery(reportsRepository.entries, { query }, { restMs: REST_MS });

  const pageButton = (label: string, to: string[]): ReactNode => (
    <Button
      variant="default"
      size="xs"
      disabled={page.isPlaceholderData}
      onClick={() => setCursors(to)}
    >
      {label}
    </Button>
  );

  return (
    <Loaded query={page}>
      {({ rows, next }) => (
        <>
          {rows.length === 0 ? (
            <Text c="dimmed" ta="center" py="xl">
              {t('noEntries')}
            </Text>
          ) : (
            <RowsTable rows={rows} columns={columns} isCompact />
          )}
          <Group justify="flex-end" gap="xs">
            {cursors.length > 0 && pageButton(common('previousPage'), cursors.slice(0, -1))}
            {next && pageButton(common('nextPage'), [...cursors, next])}
          </Group>
        </>
      )}
    </Loaded>
  );
};
