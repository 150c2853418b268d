import { ShipperFilter, type CompanyShipper } from '@haulnote/contract/shippers/shipper.schema';
import { useEditableList, type EditableList } from '../../../../shared/lists/list.hook';
import { shippersRepository } from '../../shippers.repository';

export const useShippersViewModel = (): EditableList<ShipperFilter, CompanyShipper> =>
  useEditableList(shippersRepository.list, ShipperFilter);
