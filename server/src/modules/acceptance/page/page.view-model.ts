import { statusTones } from '@haulnote/presentation/look/state-tones';
import type { Tone } from '@haulnote/presentation/look/palette';
import { invoicesOfNote } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery, Invoice, Item } from '@haulnote/contract/deliveries/delivery.schema';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { createFormat, LOCALES, type Format } from '@haulnote/presentation/text/format';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { Language } from '@haulnote/contract/core/language';
import { translator } from '@haulnote/presentation/text/translate';
import type { Database } from '../../../core/database/database';
import { loadCompany } from '../../company';
import { GLYPHS, privacyLinkOf, type ReceiverPage } from '../../messaging';
import { loadStopsById } from '../../stops';
import { acceptanceText } from '../acceptance.locales';
import type { Link } from '../link.query';

interface ItemView {
  description: string;
  quantity: string;
  isShort: boolean;
}

interface InvoiceView {
  name: string;
  /** Given only where the invoices of a stop fared differently. */
  result: { outcome: string; tone: Tone; occurrence?: string | null } | null;
  items: ItemView[];
}

interface DeliveryView {
  customer: string;
  address: string;
  outcome: string;
  tone: Tone;
  facts: { label: string; value: string | null }[];
  invoices: InvoiceView[];
}

export interface PageView extends ReceiverPage {
  delivery?: DeliveryView;
  question?: { final: string; accept: string; decline: string };
}

const EMBLEMS: Record<Link['standing'], PageView['emblem']> = {
  open: null,
  accepted: { tone: 'done', path: GLYPHS.tick },
  declined: { tone: 'failed', path: GLYPHS.cross },
  expired: { tone: 'occurrence', path: GLYPHS.clock },
  replaced: { tone: 'action', path: GLYPHS.swap },
  withdrawn: { tone: 'neutral', path: GLYPHS.dash },
};

const describeDelivery = (
  delivery: Delivery,
  note: Note,
  language: Language,
  format: Format,
): DeliveryView => {
  const t = translator(acceptanceText, language);
  const term = translator(termText, language);
  const describeItem = (item: Item): ItemView => {
    const ordered = format.number(item.quantity);
    const delivered = format.number(item.deliveredQuantity ?? 0);
    const isShort = delivered !== ordered;
    const amount = isShort ? t('shortOf', { delivered, ordered }) : ordered;
    return { description: item.description, quantity: `${amount} ${item.unit}`, isShort };
  };
  // Nobody is asked to accept goods that the note may not have been about.
  const invoices = note.isRevisionLost ? [] : invoicesOfNote(delivery, note);
  const isByInvoice = note.outcome === 'partial' && invoices.length > 1;
  const describeInvoice = ({ number, outcome, occurrenceLabel, items }: Invoice): InvoiceView => ({
    name: t('invoice', { number }),
    result:
      isByInvoice && outcome
        ? {
            outcome: term(`status.${outcome}`),
            tone: statusTones[outcome],
            occurrence: occurrenceLabel,
          }
        : null,
    items: items.map(describeItem),
  });
  const { customer, addressText } = note.revision ?? delivery;
  return {
    customer: customer.name,
    address: addressText,
    outcome: term(`status.${note.outcome}`),
    tone: statusTones[note.outcome],
    facts: [
      { label: t('recordedAt'), value: format.dateTime(note.createdAt) },
      { label: t('receiver'), value: note.receiverName },
      { label: t('occurrence'), value: isByInvoice ? null : note.occurrenceLabel },
    ].filter(({ value }) => value),
    invoices: invoices.map(describeInvoice),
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
  const [delivery] = showsDelivery ? await loadStopsById(db, companyId, [link.deliveryId]) : [];
  const note = delivery?.notes.find(({ id }) => id === link.noteId);

  return {
    locale: LOCALES[language],
    carrier,
    title: t(`${standing}.title`),
    hint: t(`${standing}.hint`, { carrier, answeredAt: answeredAt && format.dateTime(answeredAt) }),
    emblem: EMBLEMS[standing],
    privacy: privacyLinkOf(companyId, language),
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
