import {
  createVehicle,
  getVehicle,
  listVehicles,
  updateVehicle,
} from '@haulnote/contract/vehicles/vehicle.route';
import { changeHandler } from '../../core/change-handler';
import { notFound } from '../../core/http/api-error';
import { handle, type ServerModule } from '../../core/module';
import { transact } from '../../core/transaction';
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
      transact(services, actor, tx => addVehicle(tx, body)),
    ),
    handle(updateVehicle, changeHandler(editVehicle)),
  ],
};
