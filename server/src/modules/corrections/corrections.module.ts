import type { Route } from '@haulnote/contract/core/route';
import { DONE } from '@haulnote/contract/core/value.schema';
import { correctStart } from '@haulnote/contract/corrections/start-correction.route';
import {
  correctOdometer,
  enterNote,
  enterStub,
  enterTripEnd,
  moveStopsToNewTrip,
  replaceOfficeNote,
} from '@haulnote/contract/corrections/correction.route';
import type { Actor } from '../../core/access/actors';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule, type Services } from '../../core/module';
import type { Transaction } from '../../core/transaction';
import { writeOnce } from '../../shared/write-once.service';
import { driverRecordHandler } from '../driver-records';
import { planTrip, relocateStops } from '../planning';
import { changeReadings, recordStartCorrection } from './odometer.service';
import { endForDriver } from './office-end.service';
import { recordForDriver } from './office-note.service';
import { attachStub } from './office-stub.service';
import { preferDriversNote } from './replace-note.service';

/** The handler of a route by which the office enters something, once for each id. */
const entryHandler =
  <Body extends { id: string }>(
    route: Route,
    enter: (tx: Transaction, id: string, body: Body) => Promise<void>,
  ) =>
  (
    { actor, params, body }: { actor: Actor; params: { id: string }; body: Body },
    services: Services,
  ) =>
    writeOnce(services, actor, { id: body.id, route, targetId: params.id, body }, async tx => {
      await enter(tx, params.id, body);
      return { reply: DONE };
    });

export const correctionsModule: ServerModule = {
  endpoints: [
    handle(correctStart, driverRecordHandler(recordStartCorrection)),
    handle(correctOdometer, changeHandler(changeReadings)),
    handle(enterTripEnd, entryHandler(enterTripEnd, endForDriver)),
    handle(enterNote, entryHandler(enterNote, recordForDriver)),
    handle(enterStub, entryHandler(enterStub, attachStub)),
    handle(replaceOfficeNote, changeHandler(preferDriversNote)),
    handle(moveStopsToNewTrip, ({ actor, body }, services) => {
      const { requestId, stops, reason, ...details } = body;
      const sent = { id: requestId, route: moveStopsToNewTrip, body };
      return writeOnce(services, actor, sent, async tx => {
        const trip = await planTrip(tx, { ...details, deliveries: [] });
        await relocateStops(tx, { stops, to: { tripId: trip.id }, reason });
        return { reply: trip };
      });
    }),
  ],
};
