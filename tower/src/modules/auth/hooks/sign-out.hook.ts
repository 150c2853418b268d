import { endSession } from '../../../core/session.client';
import { useRequest } from '../../../shared/hooks/request.hook';
import { authRepository } from '../auth.repository';

export const useSignOut = (): (() => void) => {
  const { mutate } = useRequest(authRepository.signOut, { onDone: endSession });
  return () => mutate({});
};
