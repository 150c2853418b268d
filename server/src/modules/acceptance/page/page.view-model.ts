import { statusTones } from '@haulnote/presentation/look/state-tones';
import type { Tone } from '@haulnote/presentation/look/palette';
import type { Delivery, Item } from '@haulnote/contract/deliveries/delivery.schema';
import { deliveredQuantityOf } from '@haulnote/contract/deliveries/invoice-result.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { createFormat, LOCALES, type Format } from '@haulnote/presentation/text/format';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Language } from '@haulnote/contract/core/language';
import { translator } from '@haulnote/presentation/text/translate';
import { isAnyOf, type Database } from '../../../core/database/database';
import { loadCompany } from '../../company';
import { loadDeliveries } from '../../stops';
import { acceptanceText } from '../acceptance.locales';
import type { Link } from '../link.query';

interface ItemView {
  description: string;
  quantity: string;
  isShort: boolean;
}

interface DeliveryView {
  customer: string;
  address: string;
  outcome: string;
  tone: Tone;
  facts: { label: string; value: string | null }[];
  invoices: { name: string; items: ItemView[] }[];
}

export interface PageView {
  locale: string;
  title: string;
  hint: string;
  carrier?: string;
  /** `path` is an SVG path in a box of 24. */
  emblem: { tone: Tone; path: string } | null;
  delivery?: DeliveryView;
  question?: { final: string; accept: string; decline: string };
}

const RING = 'M12 3a9 9 0 1 0 .01 0';

const EMBLEMS: Record<Link['standing'] | 'unknown', PageView['emblem']> = {
  open: null,
  accepted: { tone: 'done', path: 'M5 13l4.5 4.5L19 7' },
  declined: { tone: 'failed', path: 'M6 6l12 12M18 6L6 18' },
  expired: { tone: 'occurrence', path: `${RING}M12 7v5l3 2` },
  replaced: { tone: 'action', path: 'M4 8h15l-4-4M20 16H5l4 4' },
  withdrawn: { tone: 'neutral', path: `${RING}M8 12h8` },
  unknown: { tone: 'occurrence', path: `${RING}M12 8v5M12 16v.01` },
};

const describeDelivery = (
  delivery: Delivery,
  note: Note,
  language: Language,
  format: Format,
): DeliveryView => {
  const t = translator(acceptanceText, language);
  const describeItem = (item: Item): ItemView => {
    const ordered = format.number(item.quantity);
    const delivered = format.number(deliveredQuantityOf(item, note));
    const isShort = delivered !== ordered;
    const amount = isShort ? t('shortOf', { delivered, ordered }) : ordered;
    return { description: item.description, quantity: `${amount} ${item.unit}`, isShort };
  };
  return {
    customer: delivery.customer.name,
    address: delivery.addressText,
    outcome: translator(termText, language)(`status.${note.outcome}`),
    tone: statusTones[note.outcome],
    facts: [
      { label: t('recordedAt'), value: format.dateTime(note.createdAt) },
      { label: t('receiver'), value: note.receiverName },
      { label: t('occurrence'), value: note.occurrenceLabel },
    ].filter(({ value }) => value),
    invoices: delivery.invoices.map(({ number, items }) => ({
      name: t('invoice', { number }),
      items: items.map(describeItem),
    })),
  };
};

export const describeUnknownLink = (language: Language): PageView => {
  const t = translator(acceptanceText, language);
  return {
    locale: LOCALES[language],
    title: t('unknown.title'),
    hint: t('unknown.hint'),
    emblem: EMBLEMS.unknown,
  };
};

export const describeLink = async (db: Database, link: Link): Promise<PageView> => {
  const { companyId, standing, answeredAt } = link;
  const company = await loadCompany(db, companyId);
  const { language, name: carrier } = company;
  const t = translator(acceptanceText, language);
  const format = createFormat(company);

  // A replaced link may have gone to a wrong number, and an old one may be found by anyone.
  const showsDelivery = !link.hasExpired && standing !== 'replaced' && standing !== 'withdrawn';
  const [delivery] = showsDelivery
    ? await loadDeliveries(db, companyId, isAnyOf('id', [link.deliveryId]))
    : [];
  const note = delivery?.notes.find(({ id }) => id === link.noteId);

  return {
    locale: LOCALES[language],
    carrier,
    title: t(`${standing}.title`),
    hint: t(`${standing}.hint`, { carrier, answeredAt: answeredAt && format.dateTime(answeredAt) }),
    emblem: EMBLEMS[standing],
    delivery: delivery && note && describeDelivery(delivery, note, language, format),
    ...(standing === 'open' && {
      question: {
        final: t('final', { expiresAt: format.dateTime(link.expiresAt) }),
        accept: t('accept'),
        decline: t('decline'),
      },
    }),
  };
};
