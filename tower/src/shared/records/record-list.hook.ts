import type { Topic } from '@haulnote/contract/core/live';
import type { Page } from '@haulnote/contract/core/page.schema';
import type { Route } from '@haulnote/contract/core/route';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import type * as v from 'valibot';
import { useLiveQuery } from '../hooks/live-query.hook';
import { useUrlFilters, type SetFilters } from '../hooks/url-filters.hook';
import type { RecordDialogProps } from './record-form.hook';

interface RecordList<Filters, Row> {
  filters: Filters;
  setFilters: SetFilters<Filters>;
  page: UseQueryResult<Page<Row>>;
  /** The props of the open dialog, if there is one. */
  dialog: RecordDialogProps<Row> | null;
  openDialog(record: Row | null): void;
}

/** The view-model of a page that lists records, and adds or edits them in a dialog. */
export const useRecordList = <Filter extends v.ObjectSchema<v.ObjectEntries, undefined>, Row>(
  route: Route & { query: Filter; reply: v.GenericSchema<unknown, Page<Row>> },
  topics: Topic[],
): RecordList<v.InferInput<Filter>, Row> => {
  const [filters, setFilters] = useUrlFilters<Filter>(route.query);
  const [dialog, setDialog] = useState<RecordDialogProps<Row> | null>(null);
  return {
    filters,
    setFilters,
    page: useLiveQuery<Route>(route, { query: filters } as never, topics) as UseQueryResult<
      Page<Row>
    >,
    dialog,
    openDialog: record => setDialog({ record, onClose: () => setDialog(null) }),
  };
};
