import { useFormat } from '../../../shared/i18n/text.hook';

/** A text's `count`, which chooses its plural, and the same number as people write it. */
export const useCounted = (): ((count: number) => { count: number; shown: string }) => {
  const format = useFormat();
  return count => ({ count, shown: format.number(count) });
};
