import { describeProblem } from '@haulnote/presentation/text/problem.locales';
import {
  Checkbox,
  PasswordInput,
  Select,
  Textarea,
  TextInput,
  type CheckboxProps,
  type PasswordInputProps,
  type SelectProps,
  type TextareaProps,
  type TextInputProps,
} from '@mantine/core';
import type { ReactNode } from 'react';
import {
  useController,
  type ControllerRenderProps,
  type FieldValues,
  type Path,
} from 'react-hook-form';
import type { ApiForm } from './api-form.hook';

export type Bound<Values extends FieldValues, Props> = Omit<Props, 'form' | 'name'> & {
  form: Pick<ApiForm<Values>, 'control' | 'text'>;
  name: Path<Values>;
};

/** The props that bind any Mantine input to a form's field. */
export const useField = <Values extends FieldValues>({
  form,
  name,
}: Bound<Values, object>): ControllerRenderProps<Values> & { error: string | undefined } => {
  const { field, fieldState } = useController({ control: form.control, name });
  return {
    ...field,
    error: fieldState.error?.message && describeProblem(fieldState.error.message, form.text),
  };
};

export const TextField = <Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, TextInputProps>): ReactNode => (
  <TextInput {...useField({ form, name })} {...props} />
);

export const LongTextField = <Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, TextareaProps>): ReactNode => (
  <Textarea rows={3} {...useField({ form, name })} {...props} />
);

export const PasswordField = <Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, PasswordInputProps>): ReactNode => (
  <PasswordInput {...useField({ form, name })} {...props} />
);

export const SelectField = <Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, SelectProps>): ReactNode => (
  <Select allowDeselect={false} {...useField({ form, name })} {...props} />
);

export const CheckField = <Values extends FieldValues>({
  form,
  name,
  ...props
}: Bound<Values, CheckboxProps>): ReactNode => {
  const { value, ...field } = useField({ form, name });
  return <Checkbox checked={value} {...field} {...props} />;
};
