import { useEffect, useState } from 'react';

/** On unmounting, gives the focus back to what held it before. */
export const useFocusBack = (): void => {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => opener?.focus(), [opener]);
};
