import type { Read } from '../../core/repository';
import { useLiveQuery } from './live-query.hook';
import { useSettledText } from './settled-text.hook';

/** What the server finds for the text, once typing pauses. Nothing is asked while it is empty. */
export const useSuggestions = <Reply>(
  read: Read<{ query: { q: string } }, Reply>,
  typed: string,
): Reply | undefined => {
  const q = useSettledText(typed);
  const { data } = useLiveQuery(read, { query: { q } }, { enabled: q !== '' });
  return q && typed ? data : undefined;
};
