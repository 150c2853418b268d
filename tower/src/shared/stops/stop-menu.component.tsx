import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { ActionIcon, Menu } from '@mantine/core';
import { useRef, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoArrowDownOutline,
  IoArrowRedoOutline,
  IoArrowUndoOutline,
  IoArrowUpOutline,
  IoCreateOutline,
  IoEllipsisHorizontal,
  IoRefreshOutline,
  IoRemoveCircleOutline,
  IoSwapVerticalOutline,
  IoTrashOutline,
} from 'react-icons/io5';
import { useText } from '../i18n/text.hook';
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
  const button = useRef<HTMLButtonElement>(null);
  // A dialog gives the focus back to what held it, and the menu's item is gone by then.
  const start = (task: StopTask): void => {
    button.current?.focus();
    onTask(task, stop);
  };
  return (
    <Menu position="bottom-end" shadow="md" withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <ActionIcon
          ref={button}
          variant="default"
          size={30}
          aria-label={t('menu', { name: stop.customer.name })}
        >
          <IoEllipsisHorizontal aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {tasks.map(task => {
          const Icon = ICONS[task];
          return (
            <Menu.Item
              key={task}
              leftSection={<Icon size={16} aria-hidden />}
              onClick={() => start(task)}
            >
              {t(`task.${task}`)}
            </Menu.Item>
          );
        })}
      </Menu.Dropdown>
    </Menu>
  );
};
