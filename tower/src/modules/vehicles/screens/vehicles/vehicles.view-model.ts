import { VehicleFilter, type CompanyVehicle } from '@haulnote/contract/vehicles/vehicle.schema';
import { useEditableList, type EditableList } from '../../../../shared/lists/list.hook';
import { vehiclesRepository } from '../../vehicles.repository';

export const useVehiclesViewModel = (): EditableList<VehicleFilter, CompanyVehicle> =>
  useEditableList(vehiclesRepository.list, VehicleFilter);
