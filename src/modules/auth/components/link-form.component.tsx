import type { ReactNode } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';
import { TextField } from '../../../shared/forms/text-field.component';
import { usePermission } from '../../../shared/hooks/permission.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { Button } from '../../../shared/ui/button.component';
import { invitationText } from '../invitation.locales';
import { StepHeading } from './step-heading.component';

interface LinkFormProps {
  form: UseFormReturn<{ link: string }>;
  refusal: ReactNode;
  onScan(): void;
  onCheck(): void;
}

export const LinkForm = ({ form, refusal, onScan, onCheck }: LinkFormProps): ReactNode => {
  const t = useText(invitationText);
  const common = useText(commonText);
  const camera = usePermission('camera');
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <>
      <StepHeading icon="qr-code-outline" title={t('join')}>
        {t('joinHint')}
      </StepHeading>
      <Button
        icon="scan-outline"
        label={t('scan')}
        disabled={isSubmitting}
        onPress={() => camera.request().then(onScan, onScan)}
      />
      <TextField
        control={form.control}
        name="link"
        label={t('link')}
        hint={t('linkHint')}
        problemText={invitationText}
        icon="link-outline"
        inputMode="url"
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={() => onCheck()}
      />
      {refusal}
      <Button variant="outline" label={common('continue')} busy={isSubmitting} onPress={onCheck} />
    </>
  );
};
