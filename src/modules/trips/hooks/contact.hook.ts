import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { findPhones, type FoundPhone } from '@haulnote/contract/deliveries/phone.rule';
import { useMemo, useState } from 'react';
import { Linking } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import { useCountry, useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.component';
import { stopText } from '../stop.locales';

type Scheme = 'tel' | 'sms';

export interface NumberChoice {
  scheme: Scheme;
  /** The contact as it was written, which may say whose number is which. */
  contactText: string;
  phones: FoundPhone[];
  onChoose(phone: FoundPhone): void;
  onClose(): void;
}

export interface Contact {
  hasPhone: boolean;
  /** Set while the driver must choose among several numbers. */
  choice: NumberChoice | null;
  navigate(): Promise<void>;
  call(): void;
  message(): void;
}

/** Hands a stop's place or one of its numbers to the phone's other apps. */
export const useContact = (delivery: Delivery): Contact => {
  const t = useText(stopText);
  const country = useCountry();
  const { device, position } = useWorkspace();
  const [choosingFor, setChoosingFor] = useState<Scheme | null>(null);
  const contactText = delivery.customer.phone;
  const phones = useMemo(() => findPhones(contactText, country), [contactText, country]);

  const open = (url: string): Promise<void> =>
    Linking.openURL(url).catch(() => showToast(t('noApp'), 'failed'));

  const dial = (scheme: Scheme, { dialled }: FoundPhone): void => {
    setChoosingFor(null);
    open(`${scheme}:${dialled}`);
  };

  const dialOrAsk = (scheme: Scheme): void => {
    const [first, second] = phones;
    if (second) setChoosingFor(scheme);
    else if (first) dial(scheme, first);
  };

  return {
    hasPhone: phones.length > 0,
    choice: choosingFor && {
      scheme: choosingFor,
      contactText,
      phones,
      onChoose: phone => dial(choosingFor, phone),
      onClose: () => setChoosingFor(null),
    },
    navigate: async () => {
      await position.announceNavigation();
      await open(device.facts.navigationUrl(delivery));
    },
    call: () => dialOrAsk('tel'),
    message: () => dialOrAsk('sms'),
  };
};
