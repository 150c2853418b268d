import { Box } from '@mantine/core';
import { useInViewport } from '@mantine/hooks';
import { useEffect, type ReactNode } from 'react';

/** Takes no room below a message, and tells when it is scrolled into view. */
export const WhenSeen = ({
  seq,
  onSeen,
}: {
  seq: number;
  onSeen(seq: number): void;
}): ReactNode => {
  const { ref, inViewport } = useInViewport();
  useEffect(() => {
    if (inViewport) onSeen(seq);
  }, [inViewport, onSeen, seq]);
  return <Box ref={ref} mt="calc(-1 * var(--stack-gap))" />;
};
