import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import { describeGoodsValue } from '@haulnote/presentation/text/goods-value.util';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useState, type ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '../../../shared/forms/field.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space, statusTones, tones } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { FirstFew } from '../../../shared/ui/first-few.component';
import { Icon } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { Touchable } from '../../../shared/ui/touchable.component';
import { StatusPill, stopText } from '../../trips';
import type { DraftResult } from '../draft/draft-results.rule';
import type { NoteDraft, NoteSetting } from '../draft/note-draft.interface';
import { noteFormText } from '../note-form.locales';
import { OccurrenceField } from './occurrence-field.component';
import { QuantitiesField } from './quantities-field.component';

export interface ShownResult extends Pick<DraftResult, 'id' | 'outcome' | 'occurrenceCode'> {
  hasWrongCount: boolean;
}

interface FormParts {
  form: UseFormReturn<NoteDraft>;
  setting: NoteSetting;
  refusedIds: string[];
  /** How often the driver has tried to save. */
  tries: number;
  onChange(changes: Partial<NoteDraft>): void;
}

const INVOICES_AT_FIRST = 20;

const RefuseToggle = ({
  number,
  isRefused,
  onPress,
}: {
  number: string;
  isRefused: boolean;
  onPress(): void;
}): ReactNode => {
  const t = useText(noteFormText);
  const term = useText(termText);
  const { solid } = tones[statusTones.refused];
  return (
    <Touchable
      role="checkbox"
      aria-checked={isRefused}
      aria-label={t('refuseInvoice', { number })}
      onPress={onPress}
      style={[styles.toggle, isRefused && { backgroundColor: solid, borderColor: solid }]}
    >
      <Text variant="title" colour={isRefused ? palette.onFill : palette.secondary}>
        {isRefused ? term('status.refused') : t('refuse')}
      </Text>
    </Touchable>
  );
};

const InvoiceResultRow = ({
  invoice: { id, number, items, shipper, totalValue, isFree, isPart },
  result: { outcome, occurrenceCode, hasWrongCount },
  namesShipper,
  form,
  setting,
  refusedIds,
  tries,
  onChange,
}: FormParts & {
  invoice: RevisionInvoice;
  result: ShownResult;
  namesShipper: boolean;
}): ReactNode => {
  const t = useText(noteFormText);
  const stop = useText(stopText);
  const format = useFormat();
  const term = useText(termText);
  const [wasOpened, setWasOpened] = useState(hasWrongCount);
  const [wasJustRefused, setWasJustRefused] = useState(false);
  const isRefused = refusedIds.includes(id);
  const canCount = items.length > 0 && !isRefused;
  const isOpen = canCount && wasOpened;
  const facts = [
    namesShipper && shipper?.name,
    items.length > 0 && t('items', { count: items.length }),
    describeGoodsValue({ totalValue, isFree, isPart }, term, format),
  ];

  const toggleRefusal = (): void => {
    setWasJustRefused(!isRefused);
    onChange({
      refusedInvoiceIds: isRefused ? refusedIds.filter(other => other !== id) : [...refusedIds, id],
    });
  };

  return (
    <Card style={styles.card}>
      <View style={styles.heading}>
        <Touchable
          aria-expanded={isOpen}
          disabled={!canCount}
          onPress={() => setWasOpened(!wasOpened || hasWrongCount)}
          style={[styles.heading, layout.fill]}
        >
          <Icon
            name={isOpen ? 'chevron-down' : 'chevron-forward'}
            colour={canCount ? palette.link : palette.border}
          />
          <View style={layout.grow}>
            <View style={layout.wrap}>
              <Text variant="title">{stop('invoices', { count: 1, numbers: number })}</Text>
              {outcome === 'partial' && <StatusPill status={outcome} />}
            </View>
            <Text variant="meta">{facts.filter(Boolean).join(' · ')}</Text>
          </View>
        </Touchable>
        <RefuseToggle number={number} isRefused={isRefused} onPress={toggleRefusal} />
      </View>
      {(isOpen || occurrenceCode !== null) && (
        <View style={styles.details}>
          {isOpen && <QuantitiesField key={tries} form={form} items={items} />}
          {outcome !== null && occurrenceCode !== null && (
            <OccurrenceField
              label={t('occurrenceOf', { number })}
              types={setting.occurrenceTypes}
              outcome={outcome}
              code={occurrenceCode}
              problem={form.formState.errors.invoiceOccurrences?.[id]?.message}
              startsOpen={wasJustRefused}
              onChange={code =>
                onChange({
                  invoiceOccurrences: { ...form.getValues('invoiceOccurrences'), [id]: code },
                })
              }
            />
          )}
        </View>
      )}
    </Card>
  );
};

/** A partial delivery of several invoices: one tap refuses an invoice, and opening it counts its items. */
export const InvoiceResultsField = ({
  invoices,
  results,
  ...parts
}: FormParts & { invoices: RevisionInvoice[]; results: ShownResult[] }): ReactNode => {
  const t = useText(noteFormText);
  const namesShipper = new Set(invoices.map(({ shipper }) => shipper?.name)).size > 1;
  const lastChanged = results
    .map(({ outcome, hasWrongCount }) => outcome !== 'delivered' || hasWrongCount)
    .lastIndexOf(true);
  return (
    <View style={layout.stack}>
      <Field
        label={t('byInvoice')}
        problem={parts.form.formState.errors.quantities?.all?.message}
        problemText={noteFormText}
      />
      <FirstFew count={Math.max(INVOICES_AT_FIRST, lastChanged + 1)}>
        {invoices.map((invoice, index) => {
          const result = results[index];
          return (
            result && (
              <InvoiceResultRow
                key={invoice.id}
                invoice={invoice}
                result={result}
                namesShipper={namesShipper}
                {...parts}
              />
            )
          );
        })}
      </FirstFew>
    </View>
  );
};

const styles = StyleSheet.create({
  card: { gap: 0, padding: 6 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  details: { gap: space.md, padding: space.sm },
  toggle: {
    ...layout.centred,
    minWidth: 88,
    paddingHorizontal: space.sm,
    borderRadius: radius.group,
    borderWidth: 1.5,
    borderColor: palette.fieldBorder,
  },
});
