import { createContext, useContext, useState } from 'react';
import { ignore } from '../../core/async.util';

/** How a field tells its form that one more, or one fewer, attachment is on its way in. */
export const AttachingContext = createContext<(change: 1 | -1) => void>(ignore);

interface Attaching {
  isAttaching: boolean;
  attach(pickAndKeep: () => Promise<void>): Promise<void>;
}

/** Resizing and copying go on after the picker closes. Save waits, or the record would leave without them. */
export const useAttaching = (keepDraft: () => Promise<void>): Attaching => {
  const tellForm = useContext(AttachingContext);
  const [isAttaching, setIsAttaching] = useState(false);
  const mark = (isUnderWay: boolean): void => {
    setIsAttaching(isUnderWay);
    tellForm(isUnderWay ? 1 : -1);
  };
  return {
    isAttaching,
    attach: async pickAndKeep => {
      mark(true);
      await keepDraft();
      await pickAndKeep()
        .then(keepDraft)
        .finally(() => mark(false));
    },
  };
};
