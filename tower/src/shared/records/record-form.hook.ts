import type { Edit } from '@haulnote/contract/company/edit.schema';
import { findProblems, type Problems } from '@haulnote/contract/core/problem';
import type { InputOf, Route } from '@haulnote/contract/core/route';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import type { GenericSchema } from 'valibot';
import { callApi } from '../../core/api.client';
import type { RequestError } from '../../core/request-error';
import { useApiForm, type ApiForm } from '../forms/api-form.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { showToast } from '../ui/toast.util';

type WriteRoute = Route & { body: GenericSchema };

export interface RecordDialogProps<Row> {
  /** The record as it was when the dialog opened. Null for a new one. */
  record: Row | null;
  onClose(): void;
}

interface RecordFormOptions<Values> extends RecordDialogProps<{ id: string }> {
  route: WriteRoute;
  initial: Values;
  text: TextBundle;
  /** For the fields that are not sent as typed: what to send, and what could not be read. */
  read?(values: Values): { fields: { [Name in keyof Values]?: unknown }; problems?: Problems };
}

/** Adds or edits a record. After a clash with someone else's edit, saving again replaces theirs. */
export const useRecordForm = <Values extends FieldValues>({
  record,
  onClose,
  route,
  read,
  ...options
}: RecordFormOptions<Values>): ApiForm<Values> => {
  const t = useText(commonText);
  const seen = useRef<Record<string, unknown>>({ ...record }).current;
  const bodyOf = (values: Values): Edit<object> => ({ ...values, ...read?.(values).fields, seen });

  const noteClashes = (error: RequestError): never => {
    if (error.code === 'changed_meanwhile') for (const field in error.fields) delete seen[field];
    throw error;
  };

  return useApiForm({
    ...options,
    check: values => ({ ...findProblems(route.body, bodyOf(values)), ...read?.(values).problems }),
    send: values =>
      callApi(route, { params: record, body: bodyOf(values) } as InputOf<
        { body: GenericSchema } & Route
      >).catch(noteClashes),
    onDone: () => {
      showToast(t('saved'));
      onClose();
    },
  });
};
