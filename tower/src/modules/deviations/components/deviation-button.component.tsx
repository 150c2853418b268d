import type { Deviation, DeviationKind } from '@haulnote/contract/deviations/deviation.schema';
import { NavLink } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlarmOutline,
  IoBanOutline,
  IoClipboardOutline,
  IoCloseCircleOutline,
  IoCloudOfflineOutline,
  IoConstructOutline,
  IoCopyOutline,
  IoCubeOutline,
  IoEyeOffOutline,
  IoHourglassOutline,
  IoLocateOutline,
  IoLocationOutline,
  IoMedkitOutline,
  IoPieChartOutline,
  IoReceiptOutline,
  IoRefreshOutline,
  IoRemoveCircleOutline,
  IoReturnUpBackOutline,
  IoShieldOutline,
  IoSpeedometerOutline,
  IoSwapHorizontalOutline,
  IoMailOutline,
  IoThumbsDownOutline,
  IoTimeOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import { IconDisc } from '../../../shared/ui/empty-state.component';
import { Pill } from '../../../shared/ui/pill.component';
import { deviationsText } from '../deviations.locales';
import { useWording } from '../hooks/wording.hook';
import { SEVERITY_TONES } from '../severity-tones';

const ICONS: Record<DeviationKind, IconType> = {
  breakdown: IoConstructOutline,
  accident: IoMedkitOutline,
  theft: IoShieldOutline,
  inspection: IoClipboardOutline,
  closed_road: IoRemoveCircleOutline,
  far_from_pin: IoLocationOutline,
  expense_over_limit: IoWalletOutline,
  silence: IoCloudOfflineOutline,
  no_location: IoLocateOutline,
  acceptance_declined: IoThumbsDownOutline,
  acceptance_failed: IoMailOutline,
  acceptance_expired: IoMailOutline,
  wrong_clock: IoTimeOutline,
  after_cancellation: IoBanOutline,
  after_reassignment: IoSwapHorizontalOutline,
  after_removal: IoRemoveCircleOutline,
  duplicate_note: IoCopyOutline,
  refused: IoCloseCircleOutline,
  partial: IoPieChartOutline,
  attempted: IoRefreshOutline,
  not_loaded: IoCubeOutline,
  goods_difference: IoCubeOutline,
  stub_not_returned: IoReceiptOutline,
  handed_back: IoReturnUpBackOutline,
  unseen_stop: IoEyeOffOutline,
  unseen_edit: IoEyeOffOutline,
  driving_breach: IoHourglassOutline,
  possible_breach: IoHourglassOutline,
  no_final_reading: IoSpeedometerOutline,
  start_postponed: IoSwapHorizontalOutline,
  window_at_risk: IoAlarmOutline,
  window_missed: IoAlarmOutline,
  long_wait: IoHourglassOutline,
  late_start: IoTimeOutline,
};

interface DeviationButtonProps {
  deviation: Deviation;
  /** Comes before the deviation's own details. */
  lead?: string;
  onOpen(id: string): void;
}

/** A deviation in two lines with its figure. */
export const DeviationButton = memo(
  ({ deviation, lead, onOpen }: DeviationButtonProps): ReactNode => {
    const t = useText(deviationsText);
    const { title, figure, details, limit } = useWording(deviation);
    const tone = deviation.closedAt ? 'neutral' : SEVERITY_TONES[deviation.severity];
    return (
      <NavLink
        component="button"
        type="button"
        px={6}
        py={5}
        bdrs="md"
        styles={{ label: { fontWeight: 600 }, description: { overflowWrap: 'anywhere' } }}
        label={title}
        description={[
          lead,
          lead && deviation.closedAt && t('closed'),
          deviation.customerName,
          ...details,
          limit,
        ]
          .filter(Boolean)
          .join(' · ')}
        leftSection={<IconDisc icon={ICONS[deviation.kind]} tone={tone} />}
        rightSection={figure && <Pill tone={tone}>{figure}</Pill>}
        onClick={() => onOpen(deviation.id)}
      />
    );
  },
);
