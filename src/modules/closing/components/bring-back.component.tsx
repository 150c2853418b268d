import { bringBackOf } from '@haulnote/contract/closing/bring-back.rule';
import type { BringBackLine } from '@haulnote/contract/closing/bring-back.schema';
import { countsOf } from '@haulnote/contract/closing/closing.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { bringBackText } from '@haulnote/presentation/closing/bring-back.locales';
import {
  nameOfCount,
  titleOfGoods,
  withUnit,
} from '@haulnote/presentation/closing/count-wording.util';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, space, statusTones } from '../../../shared/theme';
import { Card, Section } from '../../../shared/ui/card.component';
import { FirstFew } from '../../../shared/ui/first-few.component';
import { IconDisc } from '../../../shared/ui/icon.component';
import { Pill } from '../../../shared/ui/pill.component';
import { Text } from '../../../shared/ui/text.component';

const GoodsCard = ({ line }: { line: BringBackLine }): ReactNode => {
  const t = useText(bringBackText);
  const format = useFormat();
  const { invoice, cause } = line;
  return (
    <Card style={styles.goods}>
      <View>
        <View style={styles.heading}>
          <Text variant="title">{titleOfGoods(invoice.number, t)}</Text>
          {cause && (
            <Pill
              tone={cause === 'refused' ? statusTones.refused : 'occurrence'}
              label={t(`cause.${cause}`)}
            />
          )}
        </View>
        <Text variant="meta">{line.customerName}</Text>
      </View>
      <FirstFew count={3}>
        {countsOf(line).map((count, index) => (
          <View key={index} accessible style={layout.row}>
            <Text style={layout.fill}>{nameOfCount(count, invoice, t)}</Text>
            <Text variant="title">{withUnit(count.expected, count, format)}</Text>
          </View>
        ))}
      </FirstFew>
    </Card>
  );
};

/** What the office still expects from a trip that is over. On a plain day it shows nothing. */
export const BringBack = ({ trip }: { trip: Trip }): ReactNode => {
  const t = useText(bringBackText);
  const lines = useMemo(() => {
    const isOver = trip.status === 'finished' || trip.status === 'cancelled';
    const checkedIn = new Set(trip.checkedIn);
    return isOver ? bringBackOf(trip).filter(({ key }) => !checkedIn.has(key)) : [];
  }, [trip]);
  if (lines.length === 0) return null;

  const goods = lines.filter(({ kind }) => kind === 'goods');
  const stubs = lines.filter(({ kind }) => kind === 'stub');
  return (
    <Section title={t('title')}>
      <FirstFew count={5}>
        {goods.map(line => (
          <GoodsCard key={line.key} line={line} />
        ))}
      </FirstFew>
      {stubs.length > 0 && (
        <Card style={layout.row}>
          <IconDisc name="receipt-outline" />
          <View style={layout.fill}>
            <Text variant="title">{t('stubs', { count: stubs.length })}</Text>
            <Text variant="meta">{stubs.map(({ invoice }) => invoice.number).join(', ')}</Text>
          </View>
        </Card>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  goods: { gap: space.sm },
  heading: { ...layout.wrap, justifyContent: 'space-between', alignItems: 'center', rowGap: 0 },
});
