import { DriverFilter, type CompanyDriver } from '@haulnote/contract/accounts/account.schema';
import { useState, type ReactNode } from 'react';
import { useEditableList, type EditableList } from '../../../../shared/lists/list.hook';
import { useIsAdmin } from '../../../../shared/session.context';
import { driversRepository } from '../../drivers.repository';

interface DriversViewModel extends EditableList<DriverFilter, CompanyDriver> {
  isAdmin: boolean;
  accessDialog: ReactNode;
  setAccessDialog(dialog: ReactNode): void;
}

export const useDriversViewModel = (): DriversViewModel => {
  const list = useEditableList(driversRepository.list, DriverFilter);
  const [accessDialog, setAccessDialog] = useState<ReactNode>(null);
  return { ...list, isAdmin: useIsAdmin(), accessDialog, setAccessDialog };
};
