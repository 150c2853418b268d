import type { PrivacySettings } from '@haulnote/contract/privacy/privacy.schema';
import type { FieldValues } from 'react-hook-form';
import { useEditForm, type EditForm } from '../../shared/forms/edit-form.hook';
import { commonText } from '../../shared/i18n/common.locales';
import { useText } from '../../shared/i18n/text.hook';
import { showToast } from '../../shared/ui/toast.util';
import { privacyRepository } from './privacy.repository';
import { privacySettingsText } from './settings.locales';

interface Options<Values, Fields> {
  stored: Fields;
  initial: Values;
  read(values: NoInfer<Values>): NoInfer<Fields>;
  onClose(): void;
}

export const useSettingsForm = <
  Values extends FieldValues,
  Fields extends Partial<PrivacySettings>,
>({
  onClose,
  ...options
}: Options<Values, Fields>): EditForm<Values, Fields> => {
  const common = useText(commonText);
  return useEditForm({
    ...options,
    text: privacySettingsText,
    check: values => privacyRepository.edit.check({ from: {}, to: options.read(values) }),
    save: body => privacyRepository.edit.send({ body }),
    onDone: () => {
      showToast(common('saved'));
      onClose();
    },
  });
};
