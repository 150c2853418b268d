import { LANGUAGES, type Language } from '@haulnote/contract/core/language';
import { Id } from '@haulnote/contract/core/value.schema';
import { noticeText } from '@haulnote/presentation/privacy/notice.locales';
import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { LOCALES } from '@haulnote/presentation/text/format';
import { LANGUAGE_NAMES, translator } from '@haulnote/presentation/text/translate';
import { describeMonths } from '@haulnote/presentation/privacy/months.util';
import * as v from 'valibot';
import type { Database } from '../../../core/database/database';
import type { Services } from '../../../core/module';
import { loadCompany } from '../../company';
import { readRetentionDays } from '../../locations';
import type { ReceiverPage } from '../../messaging';
import { loadPrivacySettings } from '../settings.service';

interface Section {
  heading: string | null;
  paragraphs: string[];
}

export interface NoticeView extends ReceiverPage {
  sections: Section[];
  otherLanguages: { name: string; tag: string; query: string }[];
}

/** Before sign-in nobody has named a company, and a server with several tells no stranger which they are. */
const findCompanyId = async (db: Database, named?: string): Promise<string | undefined> => {
  const companies = db.selectFrom('companies').select('id').limit(2);
  const [first, second] = await (
    v.is(Id, named) ? companies.where('id', '=', named) : companies
  ).execute();
  return second ? undefined : first?.id;
};

/** A line that begins with # is a heading, and every other line a paragraph. */
const sectionsOf = (text: string): Section[] =>
  text.split(/^(?=#)/m).flatMap(part => {
    const lines = part.split('\n').filter(line => line.trim());
    const heading = part.startsWith('#') ? lines.shift()?.replace(/^#+/, '').trim() : null;
    return heading || lines.length > 0 ? { heading: heading || null, paragraphs: lines } : [];
  });

/** The company's words, or the default, and then the facts that follow from its settings. */
export const describeNotice = async (
  { db, environment }: Services,
  named: string | undefined,
  language: Language,
): Promise<NoticeView> => {
  const t = translator(noticeText, language);
  const id = await findCompanyId(db, named);
  const company = id
    ? { ...(await loadCompany(db, id)), ...(await loadPrivacySettings(db, id)) }
    : null;

  const describeTracking = (): string => {
    if (!company) return t('tracking.unknown');
    return t(company.tracksTrips ? 'tracking.on' : 'tracking.off');
  };
  const describePictures = (): string => {
    if (!company) return t('pictures.unknown');
    if (!company.pictureMonths) return t('pictures.kept');
    return t('pictures.removed', { period: describeMonths(company.pictureMonths, language) });
  };
  const contact = company?.privacyContact;

  return {
    locale: LOCALES[language],
    carrier: company?.name ?? 'Haulnote',
    title: translator(privacyText, language)('notice'),
    hint: company ? t('holder', { carrier: company.name }) : t('holder.unknown'),
    emblem: null,
    sections: [
      ...sectionsOf(company?.[language] || t('default')),
      {
        heading: t('location'),
        paragraphs: [t('location.records'), describeTracking(), t('location.others')],
      },
      {
        heading: t('keeping'),
        paragraphs: [
          describePictures(),
          t('positions', { count: readRetentionDays(environment) }),
          t('keeping.others'),
        ],
      },
      ...(contact ? [{ heading: t('contact'), paragraphs: [contact] }] : []),
    ],
    otherLanguages: LANGUAGES.filter(other => other !== language).map(other => ({
      name: LANGUAGE_NAMES[other],
      tag: LOCALES[other],
      query: new URLSearchParams({ ...(id && { company: id }), language: other }).toString(),
    })),
  };
};
