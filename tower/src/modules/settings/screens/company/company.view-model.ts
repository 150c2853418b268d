import type { Company } from '@haulnote/contract/auth/auth.schema';
import { useDisclosure } from '@mantine/hooks';
import { useFormat } from '../../../../shared/i18n/text.hook';
import { useSession } from '../../../../shared/session.context';
import { useSettingNames, type ChosenSetting } from '../../hooks/setting-names.hook';

interface CompanyViewModel {
  company: Company;
  /** Puts each setting's value into the reader's words. */
  words: Record<ChosenSetting | 'expenseLimit', (value: string) => string>;
  isEditing: boolean;
  editing: { open(): void; close(): void };
}

export const useCompanyViewModel = (): CompanyViewModel => {
  const { company } = useSession();
  const words = { ...useSettingNames(), expenseLimit: useFormat().money };
  const [isEditing, editing] = useDisclosure();
  return { company, words, isEditing, editing };
};
