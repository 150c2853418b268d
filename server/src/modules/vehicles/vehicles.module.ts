import {
  createVehicle,
  getVehicle,
  listVehicles,
  updateVehicle,
} from '@haulnote/contract/vehicles/vehicle.route';
import { changing } from '../../core/changing';
import { notFound } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/work';
import { addVehicle, editVehicle } from './vehicle.service';
import { pageVehicles, selectVehicles } from './vehicles.query';

export const vehiclesModule: ServerModule = {
  endpoints: [
    handle(listVehicles, ({ actor, query }, { db }) => pageVehicles(db, actor.companyId, query)),
    handle(getVehicle, ({ actor, params }, { db }) =>
      selectVehicles(db, actor.companyId)
        .where('id', '=', params.id)
        .executeTakeFirstOrThrow(notFound),
    ),
    handle(createVehicle, ({ actor, body }, services) =>
      transact(services, actor, work => addVehicle(work, body)),
    ),
    handle(updateVehicle, changing(editVehicle)),
  ],
};
