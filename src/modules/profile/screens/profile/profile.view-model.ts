import type { Profile } from '@haulnote/contract/auth/auth.schema';
import type { Language } from '@haulnote/contract/core/language';
import { useState } from 'react';
import { useApp } from '../../../../shared/app.context';
import { commonText } from '../../../../shared/i18n/common.locales';
import { useText } from '../../../../shared/i18n/text.hook';
import { showToast } from '../../../../shared/ui/toast.component';
import type { OutboxItem } from '../../../../store/outbox/outbox.interface';
import { selectPendingItems } from '../../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../../store/store.hook';
import { selectProfile, selectActiveTrip, selectTrip } from '../../../catalog';

type ProfileSheet = 'language' | 'signOut' | null;

interface ProfileViewModel {
  profile: Profile | null;
  /** The running trip's vehicle, or else the driver's usual one. */
  vehicle: Profile['vehicle'] | undefined;
  pendingItems: OutboxItem[];
  sheet: ProfileSheet;
  showSheet(sheet: ProfileSheet): void;
  chooseLanguage(language: Language | null): void;
  signOut(): void;
}

export const useProfileViewModel = (): ProfileViewModel => {
  const common = useText(commonText);
  const { session } = useApp();
  const [sheet, showSheet] = useState<ProfileSheet>(null);
  const profile = useAppSelector(selectProfile);
  const tripVehicle = useAppSelector(
    state => selectTrip(state, selectActiveTrip(state)?.id ?? '')?.vehicle,
  );

  const closeSheetAnd = (act: Promise<void>): void => {
    showSheet(null);
    act.catch(() => showToast(common('save.failed'), 'failed'));
  };

  return {
    profile,
    vehicle: tripVehicle ?? profile?.vehicle,
    pendingItems: useAppSelector(selectPendingItems),
    sheet,
    showSheet,
    chooseLanguage: language => closeSheetAnd(session.setPreferences({ language })),
    signOut: () => closeSheetAnd(session.signOut()),
  };
};
