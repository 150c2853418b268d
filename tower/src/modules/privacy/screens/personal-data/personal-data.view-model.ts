import type { Person, PrivacySettings } from '@haulnote/contract/privacy/privacy.schema';
import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { useLanguage } from '../../../../shared/i18n/text.hook';
import { useSession } from '../../../../shared/session.context';
import { privacyRepository, READ_ONCE } from '../../privacy.repository';

type OpenDialog = 'notice' | 'pictures' | Person | null;

interface PersonalDataViewModel {
  settings: UseQueryResult<PrivacySettings>;
  noticeUrl: string;
  /** Null until something has been searched for. */
  found: UseQueryResult<{ people: Person[]; hasMore: boolean }> | null;
  search(typed: string): void;
  dialog: OpenDialog;
  showDialog(dialog: OpenDialog): void;
  /** Of the erasure that has just been made. */
  reference: string | null;
  finishErasure(reference: string): void;
}

export const usePersonalDataViewModel = (): PersonalDataViewModel => {
  // Kept out of the address, or the browser's history would go on naming the person.
  const [q, setQ] = useState('');
  const [dialog, showDialog] = useState<OpenDialog>(null);
  const [reference, setReference] = useState<string | null>(null);
  const found = useLiveQuery(
    privacyRepository.people,
    { query: { q } },
    { ...READ_ONCE, enabled: q !== '' },
  );

  return {
    settings: useLiveQuery(privacyRepository.settings, {}),
    noticeUrl: privacyRepository.noticeUrlOf(useSession().company.id, useLanguage()),
    found: q ? found : null,
    search: typed => {
      setReference(null);
      if (q && typed.trim() === q) found.refetch();
      setQ(typed.trim());
    },
    dialog,
    showDialog,
    reference,
    finishErasure: given => {
      setReference(given);
      showDialog(null);
    },
  };
};
