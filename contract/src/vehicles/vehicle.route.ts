import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { IdParams } from '../core/value.schema';
import { VehicleFilter, VehicleRecord } from './vehicle.schema';

export const listVehicles = defineRoute({
  method: 'GET',
  path: '/tower/api/vehicles',
  summary: 'Vehicles by plate',
  access: 'operator',
  query: VehicleFilter,
  reply: pageOf(VehicleRecord),
});

export const getVehicle = defineRoute({
  method: 'GET',
  path: '/tower/api/vehicles/:id',
  summary: 'One vehicle',
  access: 'operator',
  params: IdParams,
  reply: VehicleRecord,
});
