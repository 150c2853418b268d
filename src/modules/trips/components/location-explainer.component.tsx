import { useState, type ReactNode } from 'react';
import { usePermission } from '../../../shared/hooks/permission.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Button } from '../../../shared/ui/button.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { Text } from '../../../shared/ui/text.component';
import { useAppSelector } from '../../../store/store.hook';
import { selectTracksTrips } from '../../locations';
import { tripsText } from '../trips.locales';

/** Says what location is for before the system asks, since its prompt may come only once. */
export const LocationExplainer = (): ReactNode => {
  const t = useText(tripsText);
  const location = usePermission('location');
  const tracksTrips = useAppSelector(selectTracksTrips);
  const [isAnswered, setIsAnswered] = useState(false);
  if (isAnswered || location.state !== 'askable') return null;

  // Apple's review wants every way out of an explanation to lead to the prompt.
  const showPrompt = (): void => {
    setIsAnswered(true);
    location.request();
  };
  return (
    <Sheet icon="location-outline" title={t('locationTitle')} onClose={showPrompt}>
      <Text centred>{t(tracksTrips ? 'trackedLocationText' : 'locationText')}</Text>
      <Button label={location.remedy.label} onPress={showPrompt} />
    </Sheet>
  );
};
