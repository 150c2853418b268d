import type { ReactNode } from 'react';
import { Screen } from '../../../shared/components/screen.component';
import { useText } from '../../../shared/i18n/text.hook';
import { EmptyScreen } from '../../../shared/ui/empty-state.component';
import { deliveriesText } from '../deliveries.locales';

export const StopGone = ({ tripCode }: { tripCode: string }): ReactNode => {
  const t = useText(deliveriesText);
  return (
    <Screen title={tripCode}>
      <EmptyScreen icon="return-up-back-outline" title={t('gone')} hint={t('goneHint')} />
    </Screen>
  );
};
