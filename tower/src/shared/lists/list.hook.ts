import type { Page } from '@haulnote/contract/core/page.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import * as v from 'valibot';
import type { Read } from '../../core/repository';
import { useLiveQuery } from '../hooks/live-query.hook';
import { useUrlFilters, type SetFilters } from '../hooks/url-filters.hook';
import type { RowDialogProps } from './row-form.hook';

type FilterSchema = v.ObjectSchema<v.ObjectEntries, undefined>;

export interface FilteredList<Filters, Row> {
  filters: Filters;
  setFilters: SetFilters<Filters>;
  page: UseQueryResult<Page<Row>>;
}

/** The page of a list that the filters in the address ask for. */
export const useFilteredList = <Schema extends FilterSchema, Row>(
  list: Read<{ query: NoInfer<v.InferInput<Schema>> }, Page<Row>>,
  schema: Schema,
): FilteredList<v.InferInput<Schema>, Row> => {
  const [filters, setFilters] = useUrlFilters(schema);
  return { filters, setFilters, page: useLiveQuery(list, { query: filters }) };
};

export interface RowDialog<Row> {
  /** The props of the open dialog, if there is one. */
  dialog: RowDialogProps<Row> | null;
  openDialog(row: Row | null): void;
}

export const useRowDialog = <Row>(): RowDialog<Row> => {
  const [dialog, setDialog] = useState<RowDialogProps<Row> | null>(null);
  return { dialog, openDialog: row => setDialog({ row, onClose: () => setDialog(null) }) };
};

export type EditableList<Filters, Row> = FilteredList<Filters, Row> & RowDialog<Row>;

/** A list whose rows are added and edited in a dialog. */
export const useEditableList = <Schema extends FilterSchema, Row>(
  list: Read<{ query: NoInfer<v.InferInput<Schema>> }, Page<Row>>,
  schema: Schema,
): EditableList<v.InferInput<Schema>, Row> => ({
  ...useFilteredList(list, schema),
  ...useRowDialog<Row>(),
});
