import { DONE } from '@haulnote/contract/core/value.schema';
import type { Actor } from './access/actors';
import type { Services } from './module';
import { transact, type Work } from './work';

/** The handler of a route that changes the record named in its path, in one transaction. */
export const changing =
  <Body>(change: (work: Work, id: string, body: Body) => Promise<void>) =>
  async (
    { actor, params, body }: { actor: Actor; params: { id: string }; body: Body },
    services: Services,
  ): Promise<typeof DONE> => {
    await transact(services, actor, work => change(work, params.id, body));
    return DONE;
  };
