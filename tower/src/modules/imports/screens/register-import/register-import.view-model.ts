import type { Register, RegisterReport } from '@haulnote/contract/imports/register.schema';
import { importsRepository } from '../../imports.repository';
import { useImportViewModel, type ImportViewModel } from '../import/import.view-model';

export const useRegisterImportViewModel = (register: Register): ImportViewModel<RegisterReport> =>
  useImportViewModel(importsRepository.register(register));
