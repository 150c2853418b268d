import type {
  InvoiceField,
  ItemChange,
  RevisionDifference,
  RevisionField,
} from '@haulnote/contract/deliveries/revision.rule';
import type {
  RevisionInvoice,
  RevisionItem,
  StopRevision,
} from '@haulnote/contract/deliveries/revision.schema';
import type { Format } from '@haulnote/presentation/text/format';
import { formatPhone } from '@haulnote/presentation/text/phone-format';
import { formatAddress, formatTaxId } from '@haulnote/presentation/text/identifiers';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountry, useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, space } from '../../../shared/theme';
import { FirstFew } from '../../../shared/ui/first-few.component';
import { Pill } from '../../../shared/ui/pill.component';
import { RowGroup } from '../../../shared/ui/row.component';
import { Text } from '../../../shared/ui/text.component';
import { stopText } from '../stop.locales';
import { stopChangeText } from '../stop-change.locales';

export interface StopChange {
  before: StopRevision;
  after: StopRevision;
  difference: RevisionDifference;
}

type Shown = string | null | undefined;

const ITEMS_AT_FIRST = 5;

const STOP_VALUES: Record<
  RevisionField,
  (stop: StopRevision, format: Format, country: string) => Shown
> = {
  name: ({ customer }) => customer.name,
  taxId: ({ customer }, _, country) => formatTaxId(customer.taxId, country),
  phone: ({ customer }, _, country) => formatPhone(customer.phone, country),
  email: ({ customer }) => customer.email,
  address: ({ addressText }, _, country) => formatAddress(addressText, country),
  // Coordinates would tell a driver nothing.
  pin: () => null,
  reference: ({ reference }) => reference,
  instructions: ({ instructions }) => instructions,
  window: ({ window }, format) =>
    window && `${format.dateTime(window.from)} – ${format.time(window.to)}`,
};

const INVOICE_VALUES: Record<InvoiceField, (invoice: RevisionInvoice, format: Format) => Shown> = {
  number: ({ number }) => number,
  accessKey: () => null,
  totalValue: (invoice, format) => format.invoiceValue(invoice),
  issuedAt: ({ issuedAt }, format) => issuedAt && format.day(issuedAt),
  shipper: ({ shipper }) => shipper?.name || shipper?.taxId,
  series: ({ series }) => series,
  weightKg: ({ weightKg }, format) => weightKg && `${format.number(weightKg)} kg`,
  volumes: ({ volumes }) => volumes?.toString(),
  remark: ({ remark }) => remark,
};

const Line = ({ label, value }: { label: string; value: string }): ReactNode => (
  <Text>
    {label}: <Text variant="title">{value}</Text>
  </Text>
);

const ChangedLine = ({
  label,
  before,
  after,
}: {
  label: string;
  before: Shown;
  after: Shown;
}): ReactNode => {
  const t = useText(stopChangeText);
  const value = before === after ? t('changed') : `${before || t('none')} → ${after || t('none')}`;
  return <Line label={label} value={value} />;
};

const amountOf = ({ quantity, unit }: RevisionItem, format: Format): string =>
  `${format.number(quantity)} ${unit}`.trim();

const ChangedItem = ({ before, after }: ItemChange): ReactNode => {
  const format = useFormat();
  const names = new Set([before?.description, after?.description].filter(Boolean));
  return (
    <ChangedLine
      label={[...names].join(' → ')}
      before={before && amountOf(before, format)}
      after={after && amountOf(after, format)}
    />
  );
};

const InvoiceBlock = ({
  number,
  mark,
  children,
}: PropsWithChildren<{ number: string; mark?: string }>): ReactNode => (
  <View style={styles.block}>
    <View style={layout.wrap}>
      <Text variant="section">{useText(stopText)('invoices', { count: 1, numbers: number })}</Text>
      {mark ? <Pill tone="occurrence" label={mark} /> : null}
    </View>
    {children}
  </View>
);

/** What changed in a stop, old → new. */
export const StopDifference = ({ before, after, difference }: StopChange): ReactNode => {
  const t = useText(stopChangeText);
  const format = useFormat();
  const country = useCountry();

  const renderWhole = ({ id, number, items }: RevisionInvoice, mark: string): ReactNode => (
    <InvoiceBlock key={id} number={number} mark={mark}>
      <FirstFew count={ITEMS_AT_FIRST}>
        {items.map(item => (
          <Line key={item.id} label={item.description} value={amountOf(item, format)} />
        ))}
      </FirstFew>
    </InvoiceBlock>
  );

  return (
    <RowGroup>
      {difference.fields.length > 0 && (
        <View style={styles.block}>
          {difference.fields.map(field => (
            <ChangedLine
              key={field}
              label={t(`field.${field}`)}
              before={STOP_VALUES[field](before, format, country)}
              after={STOP_VALUES[field](after, format, country)}
            />
          ))}
        </View>
      )}
      {difference.changedInvoices.map(invoice => (
        <InvoiceBlock key={invoice.after.id} number={invoice.before.number}>
          <FirstFew count={ITEMS_AT_FIRST}>
            {invoice.items.map(item => (
              <ChangedItem key={(item.after ?? item.before)?.id} {...item} />
            ))}
          </FirstFew>
          {invoice.fields.map(field => (
            <ChangedLine
              key={field}
              label={t(`field.${field}`)}
              before={INVOICE_VALUES[field](invoice.before, format)}
              after={INVOICE_VALUES[field](invoice.after, format)}
            />
          ))}
        </InvoiceBlock>
      ))}
      {difference.addedInvoices.map(invoice => renderWhole(invoice, t('added')))}
      {difference.removedInvoices.map(invoice => renderWhole(invoice, t('removed')))}
    </RowGroup>
  );
};

const styles = StyleSheet.create({ block: { gap: space.xs, padding: space.md } });
