import { useState } from 'react';
import { queryClient } from '../../core/query.client';

const KEPT = 'kept';

// The query cache holds it, because a sign-out empties that.
queryClient.setQueryDefaults([KEPT], { gcTime: Infinity, structuralSharing: false });

/** State that is still there when its page is opened again in this tab. `name` must not change while mounted. */
export const useKeptState = <State>(
  name: string,
  initial: State,
): [State, (state: State) => void] => {
  const queryKey = [KEPT, name];
  const [state, setState] = useState(() => queryClient.getQueryData<State>(queryKey) ?? initial);
  const keep = (next: State): void => {
    queryClient.setQueryData(queryKey, next);
    setState(next);
  };
  return [state, keep];
};
