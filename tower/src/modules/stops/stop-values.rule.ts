import { readWallTime, toWallTime } from '@haulnote/contract/core/company-time.util';
import { findProblems, type Problems } from '@haulnote/contract/core/problem';
import type { PlannedCustomer } from '@haulnote/contract/planning/plan.schema';
import { StopPlan } from '@haulnote/contract/planning/stop.schema';
import { readTypedPin, toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import type { ApiForm } from '../../shared/forms/api-form.hook';
import {
  readInvoiceValues,
  toInvoiceValues,
  type Conventions,
  type InvoiceValues,
} from './invoice-values.rule';

/** A stop's plan as it is typed. Its paths are the plan's, so a problem finds its field. */
export interface StopValues extends Pick<StopPlan, 'addressText' | 'addressParts'> {
  customer: Record<keyof PlannedCustomer, string>;
  pin: string;
  reference: string;
  instructions: string;
  window: { from: string; to: string };
  invoices: InvoiceValues[];
  /** For the driver. It is no part of the plan. */
  reason: string;
}

export type StopForm = ApiForm<StopValues>;

export const BLANK_STOP: StopValues = {
  customer: { name: '', taxId: '', phone: '', email: '' },
  addressText: '',
  addressParts: null,
  pin: '',
  reference: '',
  instructions: '',
  window: { from: '', to: '' },
  invoices: [],
  reason: '',
};

export const toTypedCustomer = ({
  name,
  taxId,
  phone,
  email,
}: PlannedCustomer): StopValues['customer'] => ({ name, taxId, phone, email: email ?? '' });

export const toStopValues = (plan: StopPlan, conventions: Conventions): StopValues => ({
  customer: toTypedCustomer(plan.customer),
  addressText: plan.addressText,
  addressParts: plan.addressParts,
  pin: toTypedPin(plan.pin),
  reference: plan.reference ?? '',
  instructions: plan.instructions ?? '',
  window: plan.window
    ? {
        from: toWallTime(plan.window.from, conventions.timeZone),
        to: toWallTime(plan.window.to, conventions.timeZone),
      }
    : BLANK_STOP.window,
  invoices: plan.invoices.map(invoice => toInvoiceValues(invoice, conventions)),
  reason: '',
});

const readWindow = ({ from, to }: StopValues['window'], timeZone: string): StopPlan['window'] =>
  from || to ? { from: readWallTime(from, timeZone), to: readWallTime(to, timeZone) } : null;

/** `opened` is the form at its start: a key that was stored already is left as it is. */
export const readStopValues = (
  values: StopValues,
  opened: StopValues,
  conventions: Conventions,
): { plan: StopPlan; problems: Problems } => {
  const storedKeys = opened.invoices.map(({ accessKey }) => accessKey);
  const invoices = values.invoices.map(typed => readInvoiceValues(typed, storedKeys, conventions));
  const plan: StopPlan = {
    customer: { ...values.customer, email: values.customer.email.trim() || null },
    addressText: values.addressText,
    addressParts: values.addressParts,
    pin: readTypedPin(values.pin),
    reference: values.reference.trim() || null,
    instructions: values.instructions.trim() || null,
    window: readWindow(values.window, conventions.timeZone),
    invoices: invoices.map(({ invoice }) => invoice),
  };

  const problems = findProblems(StopPlan, plan);
  invoices.forEach((read, index) => {
    for (const [path, problem] of Object.entries(read.problems))
      problems[`invoices.${index}.${path}`] = problem;
  });
  if (values.pin.trim() && !plan.pin) problems.pin = 'not_a_pin';
  if (problems['window.to'] === 'invalid') problems['window.to'] = 'before_start';
  return { plan, problems };
};
