import { getVehicle, listVehicles } from '@haulnote/contract/vehicles/vehicle.route';
import { notFound } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { pageVehicles, selectVehicles } from './vehicles.query';

export const vehiclesModule: ServerModule = {
  endpoints: [
    handle(listVehicles, ({ actor, query }, { db }) => pageVehicles(db, actor.companyId, query)),
    handle(getVehicle, ({ actor, params }, { db }) =>
      selectVehicles(db, actor.companyId)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound),
    ),
  ],
};
