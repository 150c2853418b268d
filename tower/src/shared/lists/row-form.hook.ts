import type { Problems } from '@haulnote/contract/core/problem';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import type { FieldValues } from 'react-hook-form';
import type { Write } from '../../core/repository';
import { useEditForm, type EditForm } from '../forms/edit-form.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { showToast } from '../ui/toast.util';

export interface RowDialogProps<Row> {
  /** The row as it was when the dialog opened. Null for a new one. */
  row: Row | null;
  onClose(): void;
}

interface RowFormOptions<Values, Row> extends RowDialogProps<Row> {
  /** Edits the row, or creates one where that is null. */
  write: Write<never, unknown>;
  /** The record that a new row is added to, where its route names one. */
  parent?: { id: string };
  initial: Values;
  text: TextBundle;
  /** For the fields that are not sent as typed: what to send, and what could not be read. */
  read?(values: Values): { fields: { [Name in keyof Values]?: unknown }; problems?: Problems };
}

/** Adds a row to a list, or edits one. */
export const useRowForm = <Values extends FieldValues, Row extends { id: string }>({
  row,
  parent,
  onClose,
  write,
  read,
  ...options
}: RowFormOptions<Values, Row>): EditForm<Values, Partial<Row>> => {
  const t = useText(commonText);
  const readFields = (values: Values): Partial<Row> =>
    ({ ...values, ...read?.(values).fields }) as Partial<Row>;

  return useEditForm<Values, Partial<Row>>({
    ...options,
    stored: row ?? {},
    read: readFields,
    check: values => {
      const to = readFields(values);
      return { ...write.check(row ? { from: {}, to } : to), ...read?.(values).problems };
    },
    save: (edit, typed) => write.send({ params: row ?? parent, body: row ? edit : typed } as never),
    onDone: () => {
      showToast(t('saved'));
      onClose();
    },
  });
};
