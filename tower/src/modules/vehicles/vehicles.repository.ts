import {
  createVehicle,
  getVehicle,
  listVehicles,
  updateVehicle,
} from '@haulnote/contract/vehicles/vehicle.route';
import { defineRead, defineWrite } from '../../core/repository';

export const vehiclesRepository = {
  list: defineRead(listVehicles, ['vehicles']),
  one: defineRead(getVehicle, ['vehicles']),
  create: defineWrite(createVehicle),
  edit: defineWrite(updateVehicle),
};
