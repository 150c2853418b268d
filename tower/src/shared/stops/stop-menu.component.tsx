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
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { ActionMenu } from '../ui/action-menu.component';
import { stopActionsText } from './stop-actions.locales';
import type { StopTask } from './stop-task.rule';
import type { StartTask } from './stop-tasks.hook';

const ICONS: Record<StopTask, IconType> = {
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
  tasks: readonly StopTask[];
  onTask: StartTask;
}

export const StopMenu = ({ stop, tasks, onTask }: StopMenuProps): ReactNode => {
  const t = useText(stopActionsText);
  const common = useText(commonText);
  return (
    <ActionMenu
      label={common('actionsFor', { name: stop.customer.name })}
      actions={tasks.map(task => ({
        label: t(`task.${task}`),
        icon: ICONS[task],
        isDestructive: task === 'drop',
        run: () => onTask(task, stop),
      }))}
    />
  );
};
