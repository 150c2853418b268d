import { pageEntries, type Page } from '@haulnote/contract/core/page.schema';
import type { CompanyKey } from '@haulnote/contract/erp/company-key.route';
import { useDisclosure } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import * as v from 'valibot';
import { useRequest } from '../../../../shared/hooks/request.hook';
import { useFilteredList } from '../../../../shared/lists/list.hook';
import { keysRepository } from '../../keys.repository';

const KeyFilter = v.object(pageEntries);

interface KeysViewModel {
  page: UseQueryResult<Page<CompanyKey>>;
  isAdding: boolean;
  adding: { open(): void; close(): void };
  /** The key whose revoking waits to be confirmed. */
  revoking: CompanyKey | null;
  setRevoking(key: CompanyKey | null): void;
  isRevoking: boolean;
  revoke(key: CompanyKey): void;
}

export const useKeysViewModel = (): KeysViewModel => {
  const { page } = useFilteredList(keysRepository.list, KeyFilter);
  const [isAdding, adding] = useDisclosure();
  const [revoking, setRevoking] = useState<CompanyKey | null>(null);
  const { mutate, isPending } = useRequest(keysRepository.revoke, {
    onDone: () => setRevoking(null),
  });
  return {
    page,
    isAdding,
    adding,
    revoking,
    setRevoking,
    isRevoking: isPending,
    revoke: key => mutate({ params: key }),
  };
};
