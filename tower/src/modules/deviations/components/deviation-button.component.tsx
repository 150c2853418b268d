import type { Deviation, DeviationKind } from '@haulnote/contract/deviations/deviation.schema';
import { NavLink } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoAlarmOutline,
  IoBanOutline,
  IoCloseCircleOutline,
  IoCloudOfflineOutline,
  IoCopyOutline,
  IoCubeOutline,
  IoEyeOffOutline,
  IoHourglassOutline,
  IoLocateOutline,
  IoLocationOutline,
  IoPieChartOutline,
  IoReceiptOutline,
  IoRefreshOutline,
  IoRemoveCircleOutline,
  IoReturnUpBackOutline,
  IoSwapHorizontalOutline,
  IoThumbsDownOutline,
  IoTimeOutline,
  IoWalletOutline,
} from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import type { Tone } from '../../../shared/theme';
import { IconDisc } from '../../../shared/ui/empty-state.component';
import { Pill } from '../../../shared/ui/pill.component';
import { deviationsText } from '../deviations.locales';
import { useWording } from '../hooks/wording.hook';

const LOOKS: Record<DeviationKind, [IconType, Tone]> = {
  far_from_pin: [IoLocationOutline, 'occurrence'],
  expense_over_limit: [IoWalletOutline, 'occurrence'],
  silence: [IoCloudOfflineOutline, 'unsent'],
  no_location: [IoLocateOutline, 'unsent'],
  acceptance_declined: [IoThumbsDownOutline, 'failed'],
  wrong_clock: [IoTimeOutline, 'unsent'],
  after_cancellation: [IoBanOutline, 'action'],
  after_reassignment: [IoSwapHorizontalOutline, 'action'],
  after_removal: [IoRemoveCircleOutline, 'action'],
  duplicate_note: [IoCopyOutline, 'action'],
  refused: [IoCloseCircleOutline, 'failed'],
  partial: [IoPieChartOutline, 'occurrence'],
  attempted: [IoRefreshOutline, 'unsent'],
  goods_difference: [IoCubeOutline, 'failed'],
  stub_not_returned: [IoReceiptOutline, 'occurrence'],
  handed_back: [IoReturnUpBackOutline, 'occurrence'],
  unseen_stop: [IoEyeOffOutline, 'occurrence'],
  unseen_edit: [IoEyeOffOutline, 'occurrence'],
  driving_breach: [IoHourglassOutline, 'failed'],
  start_postponed: [IoSwapHorizontalOutline, 'occurrence'],
  window_at_risk: [IoAlarmOutline, 'occurrence'],
  window_missed: [IoAlarmOutline, 'failed'],
  long_wait: [IoHourglassOutline, 'occurrence'],
  late_start: [IoTimeOutline, 'occurrence'],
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
    const [icon, openTone] = LOOKS[deviation.kind];
    const tone = deviation.closedAt ? 'neutral' : openTone;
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
        leftSection={<IconDisc icon={icon} tone={tone} />}
        rightSection={figure && <Pill tone={tone}>{figure}</Pill>}
        onClick={() => onOpen(deviation.id)}
      />
    );
  },
);
