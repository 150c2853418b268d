import { DriverFilter, type CompanyDriver } from '@haulnote/contract/accounts/account.schema';
import { useState, type ReactNode } from 'react';
import { useEditableList, type EditableList } from '../../../../shared/lists/list.hook';
import { useIsAdmin } from '../../../../shared/session.context';
import { driversRepository } from '../../drivers.repository';
import { useInviting, type Inviting } from '../../invitations/inviting.hook';

interface DriversViewModel extends EditableList<DriverFilter, CompanyDriver> {
  isAdmin: boolean;
  accessDialog: ReactNode;
  setAccessDialog(dialog: ReactNode): void;
  inviting: Inviting;
  /** The active drivers of this page. */
  invitable: CompanyDriver[];
  /** Those of them who are ticked. */
  chosen: CompanyDriver[];
  choose(drivers: CompanyDriver[]): void;
}

export const useDriversViewModel = (): DriversViewModel => {
  const list = useEditableList(driversRepository.list, DriverFilter);
  const [accessDialog, setAccessDialog] = useState<ReactNode>(null);
  const [ticked, choose] = useState<CompanyDriver[]>([]);
  const invitable = list.page.data?.rows.filter(({ active }) => active) ?? [];
  return {
    ...list,
    isAdmin: useIsAdmin(),
    accessDialog,
    setAccessDialog,
    inviting: useInviting(() => choose([])),
    invitable,
    chosen: invitable.filter(driver => ticked.some(({ id }) => id === driver.id)),
    choose,
  };
};
