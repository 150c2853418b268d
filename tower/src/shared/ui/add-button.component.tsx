import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAddOutline } from 'react-icons/io5';

export const AddButton = (props: ButtonProps & { title?: string; onClick(): void }): ReactNode => (
  <Button w="fit-content" leftSection={<IoAddOutline size={18} aria-hidden />} {...props} />
);
