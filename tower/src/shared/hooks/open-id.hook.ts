import { Id } from '@haulnote/contract/core/value.schema';
import { useLocation, useSearchParams } from 'react-router';
import * as v from 'valibot';

export interface OpenId {
  openId: string | null;
  open(id: string | null): void;
}

/** The row of a list that is open in a dialog. It stands in the address, so that other pages can link to it. */
export const useOpenId = (name: string): OpenId => {
  const [search, setSearch] = useSearchParams();
  const { state } = useLocation();
  const { [name]: openId, ...listAddress } = Object.fromEntries(search);
  return {
    openId: v.is(Id, openId) ? openId : null,
    open: id =>
      setSearch(id ? { ...listAddress, [name]: id } : listAddress, {
        state,
        replace: true,
        preventScrollReset: true,
      }),
  };
};
