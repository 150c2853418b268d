import type { ExpectedStop } from '@haulnote/contract/arrivals/situation.schema';
import type { Company } from '@haulnote/contract/auth/auth.schema';
import { lastAttemptOf, resolvingNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import { toMobileNumber } from '@haulnote/contract/deliveries/phone.rule';
import { describeRange } from '@haulnote/presentation/arrivals/time-range.util';
import { createFormat, LOCALES } from '@haulnote/presentation/text/format';
import { formatPhone } from '@haulnote/presentation/text/phone-format';
import { translator } from '@haulnote/presentation/text/translate';
import type { Database } from '../../../core/database/database';
import { loadSituations } from '../../arrivals';
import { loadCompany } from '../../company';
import { GLYPHS, privacyLinkOf, type ReceiverPage } from '../../messaging';
import type { StoredLink } from '../link.service';
import { findTrackedStop, type TrackedStop } from '../tracked-stop.query';
import { linkEndOf, trackingStageOf, type TrackingStage } from '../tracking-stage.rule';
import { trackingText } from '../tracking.locales';

/** A link may reach a cargo thief, so this holds no position, vehicle, goods, value or other stop. */
export interface PageView extends ReceiverPage {
  estimate?: { label: string; range?: string; caveat: string };
  destination?: { customer: string; address: string };
  updated?: { label: string; refresh: string };
  call?: { label: string; number: string; written: string };
}

type Headline = TrackingStage | 'arrived' | 'expired';

const EMBLEMS: Record<Headline, PageView['emblem']> = {
  unplanned: { tone: 'neutral', path: GLYPHS.box },
  planned: { tone: 'action', path: GLYPHS.box },
  on_the_way: { tone: 'action', path: GLYPHS.truck },
  arrived: { tone: 'done', path: GLYPHS.truck },
  attempted: { tone: 'occurrence', path: GLYPHS.alert },
  confirming: { tone: 'neutral', path: GLYPHS.clock },
  delivered: { tone: 'done', path: GLYPHS.tick },
  partial: { tone: 'occurrence', path: GLYPHS.tick },
  refused: { tone: 'failed', path: GLYPHS.cross },
  cancelled: { tone: 'neutral', path: GLYPHS.dash },
  expired: { tone: 'occurrence', path: GLYPHS.clock },
};

const findExpected = async (
  db: Database,
  companyId: string,
  { id, tripId }: TrackedStop,
): Promise<ExpectedStop | undefined> => {
  if (!tripId) return undefined;
  const situations = await loadSituations(db, companyId, [tripId]);
  return situations.get(tripId)?.stops.find(({ deliveryId }) => deliveryId === id);
};

const describeHeadline = (
  { id, name: carrier, language }: Company,
  headline: Headline,
  at?: string,
): ReceiverPage => {
  const t = translator(trackingText, language);
  return {
    locale: LOCALES[language],
    carrier,
    title: t(`${headline}.title`),
    hint: t(`${headline}.hint`, { carrier, at }),
    emblem: EMBLEMS[headline],
    privacy: privacyLinkOf(id, language),
  };
};

const describeStop = (
  company: Company,
  stop: TrackedStop,
  expected: ExpectedStop | undefined,
  now: number,
): PageView => {
  const t = translator(trackingText, company.language);
  const format = createFormat(company);
  const headline = expected?.noEtaReason === 'arrived' ? 'arrived' : trackingStageOf(stop);
  const note = resolvingNoteOf(stop) ?? lastAttemptOf(stop);
  const number = expected && toMobileNumber(stop.driverMobile ?? '', company.country);

  // Why there is no estimate is not said: that the driver is resting is the carrier's business.
  const describeApproach = ({ stopsAhead, eta }: ExpectedStop): Partial<PageView> => ({
    hint: stopsAhead === 0 ? t('next') : t('ahead', { count: stopsAhead }),
    estimate: eta
      ? { label: t('expected'), range: describeRange(eta, format, now), caveat: t('caveat') }
      : { label: t('noEstimate'), caveat: t('noEstimateHint') },
  });

  return {
    ...describeHeadline(company, headline, note && format.dateTime(note.createdAt)),
    ...(headline === 'on_the_way' && expected && describeApproach(expected)),
    destination: { customer: stop.customer.name, address: stop.addressText },
    ...(stop.status === 'pending' &&
      headline !== 'cancelled' && {
        updated: { label: t('updated', { at: format.time(now) }), refresh: t('refresh') },
      }),
    ...(number && {
      call: { label: t('call'), number, written: formatPhone(number, company.country) },
    }),
  };
};

export const describeLink = async (db: Database, link: StoredLink): Promise<PageView> => {
  const { companyId, deliveryId, customerId, expiresAt } = link;
  const [company, stop] = await Promise.all([
    loadCompany(db, companyId),
    findTrackedStop(db, companyId, deliveryId),
  ]);
  const now = Date.now();
  if (!stop || stop.customerId !== customerId || linkEndOf(expiresAt, stop) <= now)
    return describeHeadline(company, 'expired');
  const expected = stop.status === 'pending' ? await findExpected(db, companyId, stop) : undefined;
  return describeStop(company, stop, expected, now);
};
