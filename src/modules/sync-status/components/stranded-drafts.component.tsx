import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { draftText } from '../../../shared/i18n/draft.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { useListedDrafts } from '../hooks/listed-drafts.hook';

/** Leads to the drafts whose stop or trip the driver can no longer work on. It stays until each is saved or cleared. */
export const StrandedDrafts = (): ReactNode => {
  const t = useText(draftText);
  const navigation = useNavigation();
  const stranded = useListedDrafts().filter(({ isStranded }) => isStranded);
  const [first] = stranded;
  const count = stranded.length;
  return (
    first && (
      <Banner
        tone="unsent"
        icon="create-outline"
        text={t('stranded', { count })}
        action={{
          label: t('open', { count }),
          onPress: count === 1 ? first.open : () => navigation.navigate('SyncStatus'),
        }}
      />
    )
  );
};
