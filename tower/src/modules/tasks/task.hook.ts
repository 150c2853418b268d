import type { TaskProgress, TaskStatus } from '@haulnote/contract/tasks/task.schema';
import { useLiveQuery } from '../../shared/hooks/live-query.hook';
import { useRequest } from '../../shared/hooks/request.hook';
import { tasksRepository } from './tasks.repository';

export interface FollowedTask<Result, Progress> {
  /** Missing until it has loaded. */
  status?: TaskStatus<Result, Progress>;
  loadError: Error | null;
  cancel(): void;
  isCancelling: boolean;
  finishEarly(): void;
}

/** Follows a background task live, once there is one. */
export const useTask = <Result = unknown, Progress = TaskProgress>(
  id: string | null | undefined,
): FollowedTask<Result, Progress> => {
  const input = { params: { id: id ?? '' } };
  const { data, error } = useLiveQuery(tasksRepository.status, input, { enabled: Boolean(id) });
  const cancel = useRequest(tasksRepository.cancel);
  const finishEarly = useRequest(tasksRepository.finishEarly);
  return {
    status: data as TaskStatus<Result, Progress> | undefined,
    loadError: error,
    cancel: () => cancel.mutate(input),
    isCancelling: cancel.isPending,
    finishEarly: () => finishEarly.mutate(input),
  };
};
