import type { Problems } from '@haulnote/contract/core/problem';
import { problemResolver } from '@haulnote/presentation/forms/problem.resolver';
import type { TextBundle } from '@haulnote/presentation/text/translate';
import { useMutation } from '@tanstack/react-query';
import { useRef, type BaseSyntheticEvent } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { queryClient } from '../../core/query.client';
import { RequestError } from '../../core/request-error';
import { describeError } from '../i18n/describe-error.util';
import { useUnsavedWork } from '../leaving/unsaved-work.hook';

export interface ApiFormOptions<Values, Reply> {
  initial: Values;
  /** Usually `findProblems(route.body, values)`. */
  check(values: NoInfer<Values>): Problems;
  send(values: Values): Promise<Reply>;
  onDone(reply: Reply): void;
  /** Words the form's own `problem.<code>` and `error.<code>`. */
  text?: TextBundle;
  /** What is typed may be left without a question, as at sign-in. */
  isDisposable?: boolean;
}

export interface ApiForm<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(event?: BaseSyntheticEvent): void;
  isSending: boolean;
  /** Whether it holds changes that the server has not taken. */
  isUnsaved(): boolean;
  /** Why the server did not take the last try. */
  refusal: string | null;
  text?: TextBundle;
}

/** An edit's body holds the form's fields under `to`. */
const byFormField = (problems: Problems): Problems =>
  Object.fromEntries(
    Object.entries(problems).map(([path, problem]) => [path.replace(/^to\./, ''), problem]),
  );

/** A form that marks the fields that it or the server refuses, and keeps what was typed. */
export const useApiForm = <Values extends FieldValues, Reply>({
  initial,
  check,
  send,
  onDone,
  text,
  isDisposable,
}: ApiFormOptions<Values, Reply>): ApiForm<Values> => {
  const form = useForm<Values>({
    defaultValues: initial as DefaultValues<Values>,
    resolver: problemResolver(values => byFormField(check(values))),
  });
  const { isDirty } = form.formState;
  const typedNow = (): string => JSON.stringify(form.getValues());
  // Known before the next render, since `onDone` may leave the page.
  const saved = useRef<string>(null);
  const isUnsaved = (): boolean => !isDisposable && isDirty && typedNow() !== saved.current;
  useUnsavedWork(isUnsaved);

  const { mutate, isPending, error } = useMutation({
    mutationFn: send,
    onMutate: typedNow,
    onSuccess: (reply, _values, typed) => {
      saved.current = typed;
      onDone(reply);
      queryClient.invalidateQueries();
    },
    onError: failure => {
      const fields = failure instanceof RequestError ? byFormField(failure.fields) : {};
      for (const [path, message] of Object.entries(fields))
        form.setError(path as Path<Values>, { message }, { shouldFocus: true });
    },
  });
  return {
    ...form,
    text,
    submit: form.handleSubmit(values => isPending || mutate(values)),
    isSending: isPending,
    isUnsaved,
    refusal: error && describeError(error, text),
  };
};
