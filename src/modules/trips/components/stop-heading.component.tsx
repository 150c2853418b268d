import { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { formatAddress } from '@haulnote/presentation/text/identifiers';
import { shorten } from '@haulnote/presentation/text/shorten.util';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCountry, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, radius, space, statusTones, tones } from '../../../shared/theme';
import { Icon } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { Touchable } from '../../../shared/ui/touchable.component';
import { stopText } from '../stop.locales';

export interface StopProps {
  delivery: Delivery;
  onOpen(deliveryId: string): void;
}

interface StopHeadingProps extends StopProps {
  /** Follows the customer's name. */
  mark?: ReactNode;
  /** Cuts a very long name or address short. The stop's screen has them whole. */
  isBrief?: boolean;
  children?: ReactNode;
}

/** A stop's number, customer and address. It opens Delivery detail. */
export const StopHeading = ({
  delivery,
  onOpen,
  mark,
  isBrief,
  children,
}: StopHeadingProps): ReactNode => {
  const t = useText(stopText);
  const country = useCountry();
  const { invoices, customer } = delivery;
  const address = formatAddress(delivery.addressText, country);
  return (
    <Touchable onPress={() => onOpen(delivery.id)} style={styles.heading}>
      <View style={layout.row}>
        <View
          style={[
            styles.sequence,
            { backgroundColor: tones[statusTones[stageOf(delivery)]].solid },
          ]}
        >
          <Text variant="title" colour={palette.onFill} maxFontSizeMultiplier={1.3}>
            {delivery.sequence}
          </Text>
        </View>
        <View style={layout.grow}>
          <View style={styles.name}>
            <Text variant="title" style={layout.shrink}>
              {isBrief ? shorten(customer.name, 40) : customer.name}
            </Text>
            {mark}
          </View>
          <Text>{isBrief ? shorten(address, 72) : address}</Text>
          {invoices.length > 0 && (
            <Text variant="meta" numberOfLines={2}>
              {t('invoices', {
                count: invoices.length,
                numbers: invoices.map(({ number }) => number).join(', '),
              })}
            </Text>
          )}
        </View>
        <Icon name="chevron-forward" colour={palette.decorative} />
      </View>
      {children}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  heading: { justifyContent: 'center', gap: space.xs },
  name: { ...layout.wrap, rowGap: 2 },
  sequence: {
    ...layout.centred,
    alignSelf: 'flex-start',
    minWidth: 34,
    minHeight: 34,
    paddingHorizontal: space.xs,
    borderRadius: radius.round,
  },
});
