import { Button } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { IoChevronDownOutline } from 'react-icons/io5';
import { palette } from '../theme';

/** Stands in for fields that most forms leave empty. */
export const UnfoldButton = (props: PropsWithChildren<{ onClick(): void }>): ReactNode => (
  <Button
    variant="subtle"
    size="xs"
    w="fit-content"
    px={6}
    c={palette.link}
    leftSection={<IoChevronDownOutline aria-hidden />}
    {...props}
  />
);
