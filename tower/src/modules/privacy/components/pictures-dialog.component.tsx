import { PICTURE_MONTHS, type PrivacySettings } from '@haulnote/contract/privacy/privacy.schema';
import { describeMonths } from '@haulnote/presentation/privacy/months.util';
import { Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { FieldConflicts } from '../../../shared/forms/conflict-notice.component';
import { SelectField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useFormat, useLanguage, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Loaded } from '../../../shared/ui/loaded.component';
import { privacyRepository, READ_ONCE } from '../privacy.repository';
import { useSettingsForm } from '../settings-form.hook';
import { privacySettingsText } from '../settings.locales';

const monthsOf = (choice: string): PrivacySettings['pictureMonths'] =>
  PICTURE_MONTHS.find(months => String(months) === choice) ?? null;

export const PicturesDialog = ({
  settings: { pictureMonths },
  onClose,
}: {
  settings: PrivacySettings;
  onClose(): void;
}): ReactNode => {
  const t = useText(privacySettingsText);
  const language = useLanguage();
  const format = useFormat();
  const counts = useLiveQuery(privacyRepository.oldPictures, {}, READ_ONCE);
  const form = useSettingsForm({
    stored: { pictureMonths },
    initial: { pictureMonths: String(pictureMonths) },
    read: typed => ({ pictureMonths: monthsOf(typed.pictureMonths) }),
    onClose,
  });
  const describe = (months: number | null): string =>
    months ? describeMonths(months, language) : t('noLimit');
  const chosen = monthsOf(form.watch('pictureMonths'));
  const count = counts.data?.find(({ months }) => months === chosen)?.count ?? 0;
  const figure = { count, total: format.number(count) };

  return (
    <FormDialog
      title={t('pictures')}
      form={form}
      onClose={onClose}
      {...(count > 0 && { tone: 'failed', submitLabel: t('saveAndRemove', figure) })}
    >
      <Loaded query={counts}>
        {() => (
          <>
            <SelectField
              form={form}
              name="pictureMonths"
              label={t('pictureMonths')}
              data={[null, ...PICTURE_MONTHS].map(months => ({
                value: String(months),
                label: describe(months),
              }))}
            />
            {chosen && (
              <Banner tone={count > 0 ? 'occurrence' : 'neutral'}>
                {count > 0 ? t('wouldGo', figure) : t('noneWouldGo')}
              </Banner>
            )}
            <Text c="dimmed">{t('picturesWarning')}</Text>
          </>
        )}
      </Loaded>
      <FieldConflicts
        form={form}
        words={{ pictureMonths: [t('pictureMonths'), describe(form.stored.pictureMonths)] }}
      />
    </FormDialog>
  );
};
