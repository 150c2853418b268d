import { randomUUID } from 'node:crypto';
import * as RECORD_KINDS from '../../../src/store/record-kinds';

// All that the simulation uses of the code in this clone. `released.ts` gives the same of a release.

export { resetPassword } from '@haulnote/contract/accounts/account.route';
export { createDriver } from '@haulnote/contract/accounts/driver.route';
export { stageOf } from '@haulnote/contract/deliveries/delivery.rule';
export {
  cancelCompanyTrip,
  editTrip,
  getCompanyTrip,
} from '@haulnote/contract/planning/planning.route';
export { addStop, editStop, moveStops, reopenStop } from '@haulnote/contract/planning/stop.route';
export { planOfStop } from '@haulnote/contract/planning/stop.rule';
export { startServer } from '../../../server/src/server';
export { networkTransport } from '../../../src/core/transport';
export { launchSession } from '../../../src/launch';
export { toOutboxItems } from '../../../src/modules/deliveries/draft/draft-items.rule';
export { blankDraft } from '../../../src/modules/deliveries/draft/note-draft.rule';
export { isEditable } from '../../../src/store/outbox/outbox.rule';
export { selectPendingItems } from '../../../src/store/outbox/outbox.selector';
export { selectActiveTrip, selectTrip, selectTripSummaries } from '../../../src/modules/catalog';
export { createCarrier } from '../../support/carrier';
export { findWrongCopies } from '../wrong-copies';
export { createFakeDevice } from '../../support/fake-device';

/** The kinds of outbox record that the app declares. */
export const kindNames = Object.keys(RECORD_KINDS);

export const kindNameOf = item => item.kind;

export const newItem = (kind, fields) => ({ id: randomUUID(), kind, ...fields });

/** The body of a request that changes some fields of a trip or a stop. */
export const editBody = (from, to) => ({ from, to });

/** A start that meets another running trip goes through later by itself. */
export const postponesStarts = true;
