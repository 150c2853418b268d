import { ActionIcon } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoLockClosed, IoLockOpenOutline } from 'react-icons/io5';

interface LockButtonProps {
  label: string;
  isLocked: boolean;
  disabled: boolean;
  tabIndex?: number;
  onChange(isLocked: boolean): void;
}

export const LockButton = ({ label, isLocked, onChange, ...props }: LockButtonProps): ReactNode =>
  (isLocked || !props.disabled) && (
    <ActionIcon
      size={22}
      radius="sm"
      display="flex"
      color="neutral"
      variant={isLocked ? 'filled' : 'subtle'}
      title={label}
      aria-label={label}
      aria-pressed={isLocked}
      onClick={() => onChange(!isLocked)}
      {...props}
    >
      {isLocked ? (
        <IoLockClosed size={13} aria-hidden />
      ) : (
        <IoLockOpenOutline size={14} aria-hidden />
      )}
    </ActionIcon>
  );
