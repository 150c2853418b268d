import { formatPhone } from '@haulnote/presentation/text/phone-format';
import { useSession } from '../session.context';

/** Apart from `useIdentifiers`, since it brings every country's numbering plan into a page's download. */
export const usePhoneFormat = (): ((text: string) => string) => {
  const { country } = useSession().company;
  return text => formatPhone(text, country);
};
