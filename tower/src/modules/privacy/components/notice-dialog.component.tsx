import { LANGUAGES, type Language } from '@haulnote/contract/core/language';
import type { PrivacySettings } from '@haulnote/contract/privacy/privacy.schema';
import { noticeText } from '@haulnote/presentation/privacy/notice.locales';
import { LANGUAGE_NAMES, translator } from '@haulnote/presentation/text/translate';
import { Button, Tabs } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { LongTextField, TextField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { useSettingsForm } from '../settings-form.hook';
import { privacySettingsText } from '../settings.locales';

const defaultIn = (language: Language): string => translator(noticeText, language)('default');

const byLanguage = (textIn: (language: Language) => string): Record<Language, string> => ({
  en: textIn('en'),
  pt: textIn('pt'),
  es: textIn('es'),
});

export const NoticeDialog = ({
  settings: { pictureMonths: _, ...stored },
  onClose,
}: {
  settings: PrivacySettings;
  onClose(): void;
}): ReactNode => {
  const t = useText(privacySettingsText);
  const [shown, setShown] = useState(useSession().company.language);
  const form = useSettingsForm({
    stored,
    onClose,
    initial: { ...stored, ...byLanguage(language => stored[language] || defaultIn(language)) },
    // A default that was left as it is goes on following Haulnote's releases.
    read: typed => ({
      ...typed,
      ...byLanguage(language =>
        typed[language].trim() === defaultIn(language) ? '' : typed[language],
      ),
    }),
  });
  const restore = (): void => form.setValue(shown, defaultIn(shown), { shouldDirty: true });

  return (
    <FormDialog
      title={t('editNotice')}
      size={820}
      form={form}
      onClose={onClose}
      aside={
        form.watch(shown) !== defaultIn(shown) && (
          <Button variant="subtle" onClick={restore}>
            {t('useDefault')}
          </Button>
        )
      }
    >
      <TextField
        form={form}
        name="privacyContact"
        label={t('privacyContact')}
        description={t('contactHint')}
        data-autofocus
      />
      <Tabs value={shown} onChange={language => setShown(language as Language)}>
        <Tabs.List>
          {LANGUAGES.map(language => (
            <Tabs.Tab key={language} value={language} fw={600}>
              {LANGUAGE_NAMES[language]}
            </Tabs.Tab>
          ))}
        </Tabs.List>
        {LANGUAGES.map(language => (
          <Tabs.Panel key={language} value={language} pt="xs">
            <LongTextField
              form={form}
              name={language}
              label={t(language)}
              description={t('wordingHint')}
              lang={language}
              rows={13}
            />
          </Tabs.Panel>
        ))}
      </Tabs>
      <FieldConflicts form={form} />
    </FormDialog>
  );
};
