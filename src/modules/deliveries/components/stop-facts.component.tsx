import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import type { DeliveryWindow } from '@haulnote/contract/deliveries/revision.schema';
import { describeReceivingHours } from '@haulnote/presentation/planning/receiving-hours.util';
import { formatPhone } from '@haulnote/presentation/text/phone-format';
import { formatAddress, formatTaxId } from '@haulnote/presentation/text/identifiers';
import type { ReactNode } from 'react';
import { useCountry, useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import type { IconName } from '../../../shared/ui/icon.component';
import { Row, RowGroup } from '../../../shared/ui/row.component';
import { stopChangeText, stopTapText } from '../../trips';
import { deliveriesText } from '../deliveries.locales';

/** Where a stop is and whom to ask for. Only what is known takes a row. */
export const StopFacts = ({ delivery }: { delivery: Delivery }): ReactNode => {
  const t = useText(deliveriesText);
  const words = useText(stopChangeText);
  const { date, dateTime, time } = useFormat();
  const ofTaps = useText(stopTapText);
  const language = useLanguage();
  const country = useCountry();
  const { customer, addressText, window, instructions, reference } = delivery;

  const hoursOf = ({ from, to }: DeliveryWindow): string =>
    `${dateTime(from)} – ${date(from) === date(to) ? time(to) : dateTime(to)}`;

  const facts: [IconName, label: string, value: string | null | undefined][] = [
    ['location-outline', t('address'), formatAddress(addressText, country)],
    window
      ? ['time-outline', words('field.window'), hoursOf(window)]
      : [
          'time-outline',
          ofTaps('receivingHours'),
          describeReceivingHours(delivery.receivingHours ?? [], language),
        ],
    ['information-circle-outline', words('field.instructions'), instructions],
    ['card-outline', t('document'), formatTaxId(customer.taxId, country)],
    ['call-outline', t('phone'), formatPhone(customer.phone, country)],
    ['mail-outline', t('email'), customer.email],
    ['pricetag-outline', words('field.reference'), reference],
  ];
  return (
    <RowGroup>
      {facts.map(([icon, label, value]) =>
        value ? <Row key={icon} icon={icon} label={label} value={value} /> : null,
      )}
    </RowGroup>
  );
};
