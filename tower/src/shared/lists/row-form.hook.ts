import type { Edit } from '@haulnote/contract/company/edit.schema';
import type { Problems } from '@haulnote/contract/core/problem';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { Write } from '../../core/repository';
import type { RequestError } from '../../core/request-error';
import { useApiForm, type ApiForm } from '../forms/api-form.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { showToast } from '../ui/toast.util';

export interface RowDialogProps<Row> {
  /** The row as it was when the dialog opened. Null for a new one. */
  row: Row | null;
  onClose(): void;
}

interface RowFormOptions<Values> extends RowDialogProps<{ id: string }> {
  write: Write<never, unknown>;
  initial: Values;
  text: TextBundle;
  /** For the fields that are not sent as typed: what to send, and what could not be read. */
  read?(values: Values): { fields: { [Name in keyof Values]?: unknown }; problems?: Problems };
}

/** Adds or edits a row. After a clash with someone else's edit, saving again replaces theirs. */
export const useRowForm = <Values extends FieldValues>({
  row,
  onClose,
  write,
  read,
  ...options
}: RowFormOptions<Values>): ApiForm<Values> => {
  const t = useText(commonText);
  const seen = useRef<Record<string, unknown>>({ ...row }).current;
  const bodyOf = (values: Values): Edit<object> => ({ ...values, ...read?.(values).fields, seen });

  const noteClashes = (error: RequestError): never => {
    if (error.code === 'changed_meanwhile') for (const field in error.fields) delete seen[field];
    throw error;
  };

  return useApiForm({
    ...options,
    check: values => ({ ...write.check(bodyOf(values)), ...read?.(values).problems }),
    send: values => write.send({ params: row, body: bodyOf(values) } as never).catch(noteClashes),
    onDone: () => {
      showToast(t('saved'));
      onClose();
    },
  });
};
