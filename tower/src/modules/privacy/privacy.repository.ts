import type { Language } from '@haulnote/contract/core/language';
import { urlOf } from '@haulnote/contract/core/route';
import { showPrivacyNotice } from '@haulnote/contract/privacy/notice.route';
import {
  countOldPictures,
  erasePerson,
  exportPerson,
  findPeople,
  getHoldings,
  getPrivacySettings,
  updatePrivacySettings,
} from '@haulnote/contract/privacy/privacy.route';
import type { PersonRef } from '@haulnote/contract/privacy/privacy.schema';
import { defineDownload, defineRead, defineWrite } from '../../core/repository';

export const privacyRepository = {
  settings: defineRead(getPrivacySettings, ['company']),
  edit: defineWrite(updatePrivacySettings),
  noticeUrlOf: (company: string, language: Language): string =>
    urlOf(showPrivacyNotice, { query: { company, language } }),
  oldPictures: defineRead(countOldPictures, []),
  people: defineRead(findPeople, ['company']),
  holdings: defineRead(getHoldings, []),
  export: defineDownload(exportPerson),
  erase: defineWrite(erasePerson),
};

/** These reads go through all of a company's records, so they are not repeated unasked. */
export const READ_ONCE = { refetchInterval: Infinity };

export const inputFor = ({ id, kind, contactKey }: PersonRef) => ({
  params: { id, kind },
  query: { contactKey },
});
