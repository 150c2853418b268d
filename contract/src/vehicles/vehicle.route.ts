import * as v from 'valibot';
import { editSchemaOf } from '../core/edit.rule';
import { pageOf } from '../core/page.schema';
import { defineRoute } from '../core/route';
import { Done, IdParams } from '../core/value.schema';
import { VehicleFields, VehicleFilter, CompanyVehicle } from './vehicle.schema';

export const listVehicles = defineRoute({
  method: 'GET',
  path: '/tower/api/vehicles',
  summary: 'Vehicles by plate',
  access: 'operator',
  query: VehicleFilter,
  reply: pageOf(CompanyVehicle),
});

export const getVehicle = defineRoute({
  method: 'GET',
  path: '/tower/api/vehicles/:id',
  summary: 'One vehicle',
  access: 'operator',
  params: IdParams,
  reply: CompanyVehicle,
});

export const createVehicle = defineRoute({
  method: 'POST',
  path: '/tower/api/vehicles',
  summary: 'Add a vehicle',
  access: 'operator',
  body: VehicleFields,
  reply: v.object({ id: v.string() }),
});

export const updateVehicle = defineRoute({
  method: 'PUT',
  path: '/tower/api/vehicles/:id',
  summary: 'Edit a vehicle, or take it out of service',
  access: 'operator',
  params: IdParams,
  body: editSchemaOf(VehicleFields),
  reply: Done,
});
