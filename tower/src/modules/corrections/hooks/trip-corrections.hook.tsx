import { isOpen } from '@haulnote/contract/planning/company-trip.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { useState, type ReactNode } from 'react';
import { IoFlagOutline, IoSpeedometerOutline } from 'react-icons/io5';
import { serverNow } from '../../../core/server-clock';
import { useText } from '../../../shared/i18n/text.hook';
import type { MenuAction } from '../../../shared/ui/action-menu.component';
import { correctionsText } from '../corrections.locales';
import { EndDialog } from '../components/end-dialog.component';
import { OdometerDialog } from '../components/odometer-dialog.component';

/** A phone that was lost before it synced leaves its trip unstarted. */
const mayHaveSetOut = ({ startedAt, driverId, plannedStart, resolvedCount }: Trip): boolean =>
  startedAt !== null ||
  (driverId !== null && (resolvedCount > 0 || Date.parse(plannedStart) <= serverNow()));

/** The corrections that a trip's menu offers. */
export const useTripCorrections = (
  trip: Trip,
): { actions: (MenuAction | false)[]; dialog: ReactNode } => {
  const t = useText(correctionsText);
  const [dialog, open] = useState<'odometer' | 'end' | null>(null);
  const canEnd = isOpen(trip) && mayHaveSetOut(trip);
  return {
    actions: [
      trip.startedAt !== null && {
        label: t('action.odometer'),
        icon: IoSpeedometerOutline,
        run: () => open('odometer'),
      },
      canEnd && { label: t('action.end'), icon: IoFlagOutline, run: () => open('end') },
    ],
    dialog: (
      <>
        {dialog === 'odometer' && <OdometerDialog trip={trip} onClose={() => open(null)} />}
        {dialog === 'end' && <EndDialog trip={trip} onClose={() => open(null)} />}
      </>
    ),
  };
};
