import { invoicesOfNote } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PhotoGrid } from '../../../shared/components/photo-grid.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space } from '../../../shared/theme';
import { FirstFew } from '../../../shared/ui/first-few.component';
import { Pill } from '../../../shared/ui/pill.component';
import { Text } from '../../../shared/ui/text.component';
import { StatusPill, stopText } from '../../trips';
import { deliveriesText } from '../deliveries.locales';
import { stubsText } from '../stubs.locales';

const lacksStub = ({ stubRequired, stubKey, outcome }: Invoice): boolean =>
  stubRequired === true && !stubKey && outcome !== 'refused';

const InvoiceResult = ({
  invoice,
  sharedOccurrence,
  withStub,
}: {
  invoice: Invoice;
  sharedOccurrence: string | null;
  withStub: boolean;
}): ReactNode => {
  const t = useText(deliveriesText);
  const stubs = useText(stubsText);
  const format = useFormat();
  const { number, outcome, occurrenceLabel, stubKey } = invoice;
  const shortfalls = invoice.items.flatMap(
    ({ id, description, quantity, unit, deliveredQuantity }) =>
      outcome === 'partial' &&
      deliveredQuantity !== null &&
      Number(deliveredQuantity) < Number(quantity) ? (
        <Text key={id} variant="meta">
          {description}:{' '}
          {t('quantityOf', {
            delivered: format.number(deliveredQuantity),
            quantity: `${format.number(quantity)} ${unit}`,
          })}
        </Text>
      ) : (
        []
      ),
  );
  return (
    <View style={styles.result}>
      <View style={layout.grow}>
        <View style={layout.wrap}>
          <Text variant="title">
            {useText(stopText)('invoices', { count: 1, numbers: number })}
          </Text>
          {outcome && <StatusPill status={outcome} />}
          {lacksStub(invoice) && <Pill tone="unsent" label={stubs('missing')} />}
        </View>
        {occurrenceLabel && occurrenceLabel !== sharedOccurrence ? (
          <Text>{occurrenceLabel}</Text>
        ) : null}
        <FirstFew count={5}>{shortfalls}</FirstFew>
      </View>
      {stubKey && withStub ? (
        <PhotoGrid photos={[stubKey]} label={stubs('stubOf', { number })} isSmall />
      ) : null}
    </View>
  );
};

/** A note's occurrence and each invoice's result, from the revision that was signed. One plain invoice needs no row. */
export const NoteInvoices = ({
  stop,
  note,
  withStubs,
}: {
  stop: Delivery;
  note: Note;
  withStubs: boolean;
}): ReactNode => {
  const invoices =
    note.outcome === 'attempted' || note.isRevisionLost ? [] : invoicesOfNote(stop, note);
  const isByInvoice =
    invoices.length > 1 && note.invoices?.some(({ occurrenceCode }) => occurrenceCode);
  const sharedOccurrence = isByInvoice ? null : note.occurrenceLabel;
  const isListed =
    invoices.length > 1 ||
    invoices.some(invoice => note.flag || invoice.stubKey || lacksStub(invoice));
  return (
    <>
      {sharedOccurrence ? <Text variant="title">{sharedOccurrence}</Text> : null}
      {isListed && (
        <View>
          <FirstFew count={20}>
            {invoices.map(invoice => (
              <InvoiceResult
                key={invoice.id}
                invoice={invoice}
                sharedOccurrence={sharedOccurrence}
                withStub={withStubs}
              />
            ))}
          </FirstFew>
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  result: {
    ...layout.row,
    paddingVertical: space.sm,
    borderTopWidth: 1,
    borderColor: palette.well,
  },
});
