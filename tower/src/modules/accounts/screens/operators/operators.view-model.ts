import { OperatorFilter, type CompanyOperator } from '@haulnote/contract/accounts/account.schema';
import { useState, type ReactNode } from 'react';
import { useEditableList, type EditableList } from '../../../../shared/lists/list.hook';
import { useSession } from '../../../../shared/session.context';
import { operatorsRepository } from '../../operators.repository';

interface OperatorsViewModel extends EditableList<OperatorFilter, CompanyOperator> {
  ownId: string;
  accessDialog: ReactNode;
  setAccessDialog(dialog: ReactNode): void;
}

export const useOperatorsViewModel = (): OperatorsViewModel => {
  const list = useEditableList(operatorsRepository.list, OperatorFilter);
  const [accessDialog, setAccessDialog] = useState<ReactNode>(null);
  return { ...list, ownId: useSession().account.id, accessDialog, setAccessDialog };
};
