import { DONE } from '@haulnote/contract/core/value.schema';
import type { Actor } from './access/actors';
import type { Services } from './module';
import { transact, type Transaction } from './transaction';

/** The handler of a route that changes the record named in its path, in one transaction. */
export const changeHandler =
  <Body>(change: (tx: Transaction, id: string, body: Body) => Promise<void>) =>
  async (
    { actor, params, body }: { actor: Actor; params: { id: string }; body: Body },
    services: Services,
  ): Promise<typeof DONE> => {
    await transact(services, actor, tx => change(tx, params.id, body));
    return DONE;
  };
