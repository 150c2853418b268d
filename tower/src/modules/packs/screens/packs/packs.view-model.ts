import { PackFilter, type Pack } from '@haulnote/contract/packs/pack.schema';
import { useEditableList, type EditableList } from '../../../../shared/lists/list.hook';
import { packsRepository } from '../../packs.repository';

export const usePacksViewModel = (): EditableList<PackFilter, Pack> =>
  useEditableList(packsRepository.list, PackFilter);
