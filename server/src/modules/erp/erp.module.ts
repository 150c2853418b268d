import {
  createCompanyKey,
  listCompanyKeys,
  revokeCompanyKey,
} from '@haulnote/contract/erp/company-key.route';
import {
  getErpMedia,
  getErpTrip,
  listErpChanges,
  sendErpDeliveries,
  sendErpTrip,
  type ErpReceipt,
} from '@haulnote/contract/erp/erp.route';
import type { FastifyRequest } from 'fastify';
import type { GenericSchema } from 'valibot';
import { changeHandler } from '../../core/change-handler';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
import { sendMedia } from '../media';
import { readChanges } from './changes.service';
import { createKey, pageKeys, revokeKey } from './company-key.service';
import { receiveDeliveries, receiveTrip } from './erp-intake.task';
import { loadTripResult } from './trip-result.query';
import { findUnknownFields } from './unknown-fields';
import { explainUnknownField } from './warnings';

// Validation takes out the fields that a schema lacks, so a body is kept as it was sent.
const sentBodies = new WeakMap<FastifyRequest, unknown>();

const keepSentBody = async (request: FastifyRequest): Promise<void> => {
  sentBodies.set(request, request.body);
};

const withUnknownFields = <Receipt extends Pick<ErpReceipt, 'warnings'>>(
  receipt: Receipt,
  { body }: { body: GenericSchema },
  request: FastifyRequest,
): Receipt => ({
  ...receipt,
  warnings: receipt.warnings.concat(
    findUnknownFields(body, sentBodies.get(request)).map(explainUnknownField),
  ),
});

export const erpModule: ServerModule = {
  setUp: async app => {
    app.addHook('onRoute', route => {
      if (route.url === sendErpTrip.path || route.url === sendErpDeliveries.path)
        route.preValidation = [route.preValidation ?? [], keepSentBody].flat();
    });
  },
  endpoints: [
    handle(sendErpTrip, async (call, services) =>
      withUnknownFields(await receiveTrip(call, services), sendErpTrip, call.request),
    ),
    handle(sendErpDeliveries, async (call, services) =>
      withUnknownFields(await receiveDeliveries(call, services), sendErpDeliveries, call.request),
    ),
    handle(getErpTrip, ({ actor, params }, { db }) =>
      loadTripResult(db, actor.companyId, params.id),
    ),
    handle(listErpChanges, ({ actor, query }, { db }) =>
      readChanges(db, actor.companyId, query.after),
    ),
    handle(getErpMedia, ({ actor, params, reply }, services) =>
      sendMedia(services, actor, params.storageKey, reply),
    ),
    handle(listCompanyKeys, ({ actor, query }, { db }) =>
      pageKeys(db, actor.companyId, query.after),
    ),
    handle(createCompanyKey, ({ actor, body }, services) =>
      transact(services, actor, tx => createKey(tx, body)),
    ),
    handle(revokeCompanyKey, changeHandler(revokeKey)),
  ],
};
