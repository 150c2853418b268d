import { formatFoundPhone, formatPhone } from '@haulnote/presentation/text/phone-format';
import type { ReactNode } from 'react';
import { useCountry, useText } from '../../../shared/i18n/text.hook';
import { Button } from '../../../shared/ui/button.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { Text } from '../../../shared/ui/text.component';
import type { NumberChoice } from '../hooks/contact.hook';
import { stopText } from '../stop.locales';

export const NumberSheet = ({
  scheme,
  contactText,
  phones,
  onChoose,
  onClose,
}: NumberChoice): ReactNode => {
  const t = useText(stopText);
  const country = useCountry();
  const hasRemarks = /[a-z]/i.test(contactText);
  return (
    <Sheet title={t('whichNumber')} onClose={onClose}>
      {hasRemarks && <Text>{formatPhone(contactText, country)}</Text>}
      {phones.map((phone, index) => (
        <Button
          key={index}
          variant="outline"
          icon={scheme === 'tel' ? 'call-outline' : 'chatbox-outline'}
          label={formatFoundPhone(phone, country)}
          onPress={() => onChoose(phone)}
        />
      ))}
    </Sheet>
  );
};
