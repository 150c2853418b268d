import type { Customer } from '@haulnote/contract/deliveries/delivery.schema';
import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import type { ReactNode } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../../../shared/forms/text-field.component';
import { useText } from '../../../shared/i18n/text.hook';
import { Button } from '../../../shared/ui/button.component';
import { Checkbox } from '../../../shared/ui/checkbox.component';
import { deliveriesText } from '../deliveries.locales';
import type { NoteDraft } from '../draft/note-draft.interface';
import { isHandOver } from '../draft/note-draft.rule';

interface ReceiverFieldsProps {
  control: Control<NoteDraft>;
  country: string;
  lastReceiver: Pick<Customer, 'lastReceiverName' | 'lastReceiverDoc'> | undefined;
  onChange(changes: Partial<NoteDraft>): void;
}

export const ReceiverFields = ({
  control,
  country,
  lastReceiver,
  onChange,
}: ReceiverFieldsProps): ReactNode => {
  const t = useText(deliveriesText);
  const [outcome, receiverName, wantsAcceptance, typedPhone] = useWatch({
    control,
    name: ['outcome', 'receiverName', 'wantsAcceptance', 'phone'],
  });
  const { lastReceiverName, lastReceiverDoc } = lastReceiver ?? {};
  const phone = toMobileNumber(typedPhone, country);
  return (
    <>
      {lastReceiverName && !receiverName ? (
        <Button
          variant="outline"
          icon="person-add-outline"
          label={t('lastReceiver', { name: lastReceiverName })}
          onPress={() =>
            onChange({ receiverName: lastReceiverName, receiverDoc: lastReceiverDoc ?? '' })
          }
        />
      ) : null}
      <TextField
        control={control}
        name="receiverName"
        label={t('receiverName')}
        icon="person-outline"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        control={control}
        name="receiverDoc"
        label={t('receiverDoc')}
        icon="card-outline"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      {isHandOver(outcome) && (
        <View>
          <Checkbox
            label={t('requestAcceptance')}
            isChecked={wantsAcceptance}
            onChange={isChecked => onChange({ wantsAcceptance: isChecked })}
          />
          {wantsAcceptance && (
            <TextField
              control={control}
              name="phone"
              label={t('mobile')}
              hint={phone ? t('linkGoesTo', { phone }) : undefined}
              icon="call-outline"
              inputMode="tel"
            />
          )}
        </View>
      )}
    </>
  );
};
