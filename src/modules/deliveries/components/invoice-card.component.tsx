import type { Invoice } from '@haulnote/contract/deliveries/delivery.schema';
import { describeGoodsValue } from '@haulnote/presentation/text/goods-value.util';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space, tones } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { FirstFew } from '../../../shared/ui/first-few.component';
import { Text } from '../../../shared/ui/text.component';
import { stopText } from '../../trips';
import { deliveriesText } from '../deliveries.locales';

export const InvoiceCard = ({ invoice }: { invoice: Invoice }): ReactNode => {
  const t = useText(deliveriesText);
  const format = useFormat();
  const value = describeGoodsValue(invoice, useText(termText), format);
  return (
    <Card style={layout.stack}>
      <View style={layout.spread}>
        <Text variant="title" style={layout.shrink}>
          {useText(stopText)('invoices', { count: 1, numbers: invoice.number })}
        </Text>
        <Text variant={invoice.isPart ? 'meta' : 'title'}>{value}</Text>
      </View>
      {invoice.remark ? <Text selectable>{invoice.remark}</Text> : null}
      {invoice.accessKey ? (
        <Text variant="meta" selectable>
          {t('accessKey')} {invoice.accessKey.replace(/.{4}(?=.)/g, '$& ')}
        </Text>
      ) : null}
      <FirstFew count={20}>
        {invoice.items.map(({ id, description, quantity, unit, deliveredQuantity }) => {
          const ordered = `${format.number(quantity)} ${unit}`;
          const isShort =
            deliveredQuantity !== null && Number(deliveredQuantity) < Number(quantity);
          return (
            <View key={id} style={styles.item}>
              <Text style={layout.lead}>{description}</Text>
              <Text variant="label" colour={isShort ? tones.occurrence.ink : palette.text}>
                {isShort
                  ? t('quantityOf', {
                      delivered: format.number(deliveredQuantity),
                      quantity: ordered,
                    })
                  : ordered}
              </Text>
            </View>
          );
        })}
      </FirstFew>
    </Card>
  );
};

const styles = StyleSheet.create({
  item: { ...layout.spread, paddingTop: space.sm, borderTopWidth: 1, borderColor: palette.well },
});
