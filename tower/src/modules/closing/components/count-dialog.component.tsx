import { hasInvoice } from '@haulnote/contract/closing/bring-back.rule';
import { countsOf, receivedOf } from '@haulnote/contract/closing/closing.rule';
import type { ClosingLine } from '@haulnote/contract/closing/closing.schema';
import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import { Quantity } from '@haulnote/contract/core/value.schema';
import { bringBackText } from '@haulnote/presentation/closing/bring-back.locales';
import { nameOfCount, withUnit } from '@haulnote/presentation/closing/count-wording.util';
import { Table, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import * as v from 'valibot';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { LongTextField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { closingText } from '../closing.locales';
import { closingRepository } from '../closing.repository';
import { LineHistory } from './line-history.component';

interface CountDialogProps {
  tripId: string;
  line: ClosingLine;
  onClose(): void;
}

export const CountDialog = ({ tripId, line, onClose }: CountDialogProps): ReactNode => {
  const t = useText(closingText);
  const words = useText(bringBackText);
  const format = useFormat();
  const language = useLanguage();
  const from = receivedOf(line);
  const counts = countsOf(line, from ?? undefined);
  const quantityOf = (typed: string): string => readTypedNumber(typed, language, 4).value ?? '';
  const problemOf = (typed: string): string | undefined =>
    v.is(Quantity, quantityOf(typed))
      ? undefined
      : (readTypedNumber(typed, language, 4).problem ?? 'not_a_number');

  const form = useApiForm({
    text: closingText,
    initial: {
      received: counts.map(({ received }) => toTypedNumber(received, language)),
      comment: '',
    },
    check: ({ received }) =>
      Object.fromEntries(
        received
          .map((typed, index) => [`received.${index}`, problemOf(typed)])
          .filter(([, problem]) => problem),
      ),
    send: ({ received, comment }) =>
      closingRepository.checkIn.send({
        params: { id: tripId },
        body: { lines: [{ key: line.key, from, to: received.map(quantityOf) }], comment },
      }),
    onDone: onClose,
  });

  return (
    <FormDialog
      title={hasInvoice(line) ? t('countTitle', { number: line.invoice.number }) : t('goods')}
      size="lg"
      form={form}
      onClose={onClose}
    >
      <Text fw={700}>
        {[line.customerName, line.invoice.shipper?.name].filter(Boolean).join(' · ')}
      </Text>
      <Table verticalSpacing={4} horizontalSpacing="xs">
        <Table.Thead>
          <Table.Tr>
            <Table.Th>{t('item')}</Table.Th>
            <Table.Th ta="right">{t('expected')}</Table.Th>
            <Table.Th w={{ base: 90, xs: 160 }}>{t('received')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {counts.map((count, index) => (
            <Table.Tr key={index}>
              <Table.Td>{nameOfCount(count, line.invoice, words)}</Table.Td>
              <Table.Td ta="right">{withUnit(count.expected, count, format)}</Table.Td>
              <Table.Td>
                <TextField
                  form={form}
                  name={`received.${index}`}
                  aria-label={nameOfCount(count, line.invoice, words)}
                  inputMode="decimal"
                  autoComplete="off"
                  data-autofocus={index === 0 || undefined}
                />
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      <LongTextField
        form={form}
        name="comment"
        rows={2}
        label={t('comment')}
        description={t('commentHint')}
      />
      <LineHistory line={line} />
    </FormDialog>
  );
};
