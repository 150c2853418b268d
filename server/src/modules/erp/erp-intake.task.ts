import type { ErpDeliveries } from '@haulnote/contract/erp/erp.route';
import { countGoods } from '@haulnote/contract/planning/trip-size.rule';
import type { FastifyReply } from 'fastify';
import type { Actor } from '../../core/access/actors';
import type { Services } from '../../core/module';
import { forCaller } from '../../core/tasks/for-caller';
import { defineTask } from '../../core/tasks/task';
import type { Transaction } from '../../core/transaction';
import { takeDeliveries, takeTrip } from './erp-intake.service';
import { inIntakeTurn, retryInTurn, transactIfFree } from './intake-turn.service';

// Up to here a request is done sooner than a task's process would start.
const MOST_LINES_IN_REQUEST = 1000;

const isLarge = ({ deliveries }: ErpDeliveries): boolean => {
  const { invoices, items } = countGoods(deliveries.flatMap(delivery => delivery.invoices));
  return deliveries.length + invoices + items > MOST_LINES_IN_REQUEST;
};

interface Sending<Body> {
  actor: Actor;
  body: Body;
}

const defineIntake = <Body extends ErpDeliveries, Receipt extends object>(
  name: string,
  take: (tx: Transaction, body: Body) => Promise<Receipt>,
): ((call: Sending<Body> & { reply: FastifyReply }, services: Services) => Promise<Receipt>) => {
  const task = defineTask({
    name,
    file: import.meta.url,
    length: 'seconds',
    run: ({ actor, body }: Sending<Body>, context) =>
      transactIfFree(context, actor, tx => take(tx, body)),
  });

  return ({ actor, body, reply }, services) => {
    if (!isLarge(body)) return inIntakeTurn(services, actor, tx => take(tx, body));
    const caller = forCaller({ actor, reply });
    return retryInTurn(actor, async () => {
      // Asked here first, since handing the body over at every try would be costly.
      const isFree = await transactIfFree(services, actor, async () => true);
      return isFree ? services.tasks.run(task, { actor, body }, caller) : undefined;
    });
  };
};

export const receiveTrip = defineIntake('take_erp_trip', takeTrip);

export const receiveDeliveries = defineIntake('take_erp_deliveries', takeDeliveries);
