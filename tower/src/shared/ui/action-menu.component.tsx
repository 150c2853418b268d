import { ActionIcon, Menu, type ActionIconProps } from '@mantine/core';
import { useRef, useState, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import { IoEllipsisHorizontal } from 'react-icons/io5';

export interface MenuAction {
  label: string;
  icon: IconType;
  isDestructive?: boolean;
  run(): void;
}

interface ActionMenuProps extends ActionIconProps {
  label: string;
  actions: (MenuAction | false)[];
}

export const ActionMenu = ({ label, actions, ...props }: ActionMenuProps): ReactNode => {
  const button = useRef<HTMLButtonElement>(null);
  const [hasChosen, setHasChosen] = useState(false);
  // A dialog gives the focus back to what held it, and the menu's items are gone by then.
  const choose = (run: () => void): void => {
    button.current?.focus();
    setHasChosen(true);
    run();
  };
  return (
    <Menu
      position="bottom-end"
      shadow="md"
      withInitialFocusPlaceholder={false}
      returnFocus={!hasChosen}
      onOpen={() => setHasChosen(false)}
    >
      <Menu.Target>
        <ActionIcon ref={button} variant="default" size={30} aria-label={label} {...props}>
          <IoEllipsisHorizontal aria-hidden />
        </ActionIcon>
      </Menu.Target>
      <Menu.Dropdown>
        {actions
          .filter(action => action !== false)
          .map(({ label: name, icon: Icon, isDestructive, run }) => (
            <Menu.Item
              key={name}
              c={isDestructive ? 'failed.8' : undefined}
              leftSection={<Icon size={16} aria-hidden />}
              onClick={() => choose(run)}
            >
              {name}
            </Menu.Item>
          ))}
      </Menu.Dropdown>
    </Menu>
  );
};
