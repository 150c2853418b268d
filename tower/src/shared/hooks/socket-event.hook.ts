import { useEffect, useEffectEvent } from 'react';
import type { SocketEvent } from '../../core/repository';

export const useSocketEvent = <Payload>(
  listen: SocketEvent<Payload>,
  listener: (payload: Payload) => void,
): void => {
  const onEvent = useEffectEvent(listener);
  useEffect(() => listen(payload => onEvent(payload)), [listen]);
};
