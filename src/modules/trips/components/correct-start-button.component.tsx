import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { StackNavigation } from '../../../navigation/routes';
import { useText } from '../../../shared/i18n/text.hook';
import { Button } from '../../../shared/ui/button.component';
import { odometerText } from '../odometer.locales';

export const CorrectStartButton = ({
  tripId,
  variant,
}: {
  tripId: string;
  variant: 'outline' | 'plain';
}): ReactNode => {
  const t = useText(odometerText);
  const navigation = useNavigation<StackNavigation>();
  return (
    <Button
      variant={variant}
      label={t('correctStart')}
      onPress={() => navigation.navigate('StartCorrection', { tripId })}
    />
  );
};
