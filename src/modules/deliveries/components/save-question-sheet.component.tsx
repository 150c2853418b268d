import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { ConfirmSheet } from '../../../shared/ui/confirm-sheet.component';
import { deliveriesText } from '../deliveries.locales';
import type { Doubt } from '../draft/draft-check.rule';
import { noteFormText } from '../note-form.locales';

export type SaveQuestion = { about: Doubt } | { about: 'distance'; metres: number };

interface SaveQuestionSheetProps {
  question: SaveQuestion;
  customerName: string;
  onSave(): void;
  onSaveAsRefused(): void;
  onCancel(): void;
}

export const SaveQuestionSheet = ({
  question,
  customerName,
  onSave,
  onSaveAsRefused,
  onCancel,
}: SaveQuestionSheetProps): ReactNode => {
  const t = useText(noteFormText);
  const general = useText(deliveriesText);
  const format = useFormat();

  if (question.about === 'distance') {
    return (
      <ConfirmSheet
        icon="location-outline"
        tone="unsent"
        title={general('farTitle', { distance: format.distance(question.metres) })}
        text={general('farText', { customer: customerName })}
        confirm={{ label: general('farConfirm'), onPress: onSave }}
        cancelLabel={general('farCancel')}
        onCancel={onCancel}
      />
    );
  }
  const saveAsIs = { label: t(`${question.about}Confirm`), onPress: onSave };
  const saveAsRefused = { label: t('saveAsRefused'), onPress: onSaveAsRefused };
  return (
    <ConfirmSheet
      icon="help-outline"
      tone="unsent"
      title={t(`${question.about}Title`)}
      text={t(`${question.about}Text`)}
      {...(question.about === 'nothingDelivered'
        ? { confirm: saveAsRefused, alternative: saveAsIs }
        : { confirm: saveAsIs })}
      cancelLabel={t('check')}
      onCancel={onCancel}
    />
  );
};
