import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { Linking } from 'react-native';
import { useWorkspace } from '../../../shared/app.context';
import { useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.component';
import { stopText } from '../stop.locales';

export interface Contact {
  hasPhone: boolean;
  navigate(): Promise<void>;
  call(): Promise<void>;
  message(): Promise<void>;
}

/** Hands a stop's address or number to the phone's other apps. */
export const useContact = ({ addressText, customer }: Delivery): Contact => {
  const t = useText(stopText);
  const { device, position } = useWorkspace();
  // Digits only: a dialler would act on codes such as *21#.
  const number = customer.phone.replace(/[^\d+]/g, '');
  const open = (url: string): Promise<void> =>
    Linking.openURL(url).catch(() => showToast(t('noApp'), 'failed'));
  return {
    hasPhone: number !== '',
    navigate: async () => {
      await position.announceNavigation();
      await open(device.facts.navigationUrl(addressText));
    },
    call: () => open(`tel:${number}`),
    message: () => open(`sms:${number}`),
  };
};
