import { useState, type ReactNode } from 'react';
import { usePermission } from '../../../shared/hooks/permission.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { ConfirmSheet } from '../../../shared/ui/confirm-sheet.component';
import { tripsText } from '../trips.locales';

/** Says what location is for before the system asks, since its prompt may come only once. */
export const LocationExplainer = (): ReactNode => {
  const t = useText(tripsText);
  const location = usePermission('location');
  const [isAnswered, setIsAnswered] = useState(false);
  if (isAnswered || location.state !== 'askable') return null;

  const allow = (): void => {
    setIsAnswered(true);
    location.request();
  };
  return (
    <ConfirmSheet
      icon="location-outline"
      title={t('locationTitle')}
      text={t('locationText')}
      confirm={{ label: t('locationAllow'), onPress: allow }}
      cancelLabel={t('locationSkip')}
      onCancel={() => setIsAnswered(true)}
    />
  );
};
