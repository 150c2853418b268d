import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoArrowDownOutline,
  IoArrowRedoOutline,
  IoArrowUndoOutline,
  IoArrowUpOutline,
  IoCreateOutline,
  IoRefreshOutline,
  IoRemoveCircleOutline,
  IoSwapVerticalOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { ActionMenu } from '../../../shared/ui/action-menu.component';
import { stopActionsText } from '../stop-actions.locales';
import type { MenuAction } from '../stop-action.rule';
import type { StartStopAction } from '../hooks/stop-actions.hook';

const ICONS: Record<MenuAction, IconType> = {
  edit: IoCreateOutline,
  earlier: IoArrowUpOutline,
  later: IoArrowDownOutline,
  position: IoSwapVerticalOutline,
  move: IoArrowRedoOutline,
  remove: IoRemoveCircleOutline,
  drop: IoTrashOutline,
  restore: IoArrowUndoOutline,
  reopen: IoRefreshOutline,
};

export interface StopMenuProps {
  stop: Delivery;
  actions: readonly MenuAction[];
  onAction: StartStopAction;
}

export const StopMenu = ({ stop, actions, onAction }: StopMenuProps): ReactNode => {
  const t = useText(stopActionsText);
  const common = useText(commonText);
  return (
    <ActionMenu
      label={common('actionsFor', { name: stop.customer.name })}
      actions={actions.map(action => ({
        label: t(`action.${action}`),
        icon: ICONS[action],
        isDestructive: action === 'drop',
        run: () => onAction(action, stop),
      }))}
    />
  );
};
