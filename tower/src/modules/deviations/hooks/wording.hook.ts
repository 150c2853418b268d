import type { Deviation } from '@haulnote/contract/deviations/deviation.schema';
import { arrivalText } from '@haulnote/presentation/arrivals/arrival.locales';
import { bringBackText } from '@haulnote/presentation/closing/bring-back.locales';
import {
  describeDifference,
  titleOfGoods,
} from '@haulnote/presentation/closing/count-wording.util';
import { drivingText } from '@haulnote/presentation/journey/driving.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { kindText } from '../kind.locales';

interface Wording {
  title: string;
  /** The distance, amount or time. */
  figure?: string;
  limit?: string;
  /** Short facts that put it in context. */
  details: string[];
  explanation: string;
}

interface Particulars {
  figure?: string;
  limit?: string;
  details?: (string | false | null | undefined)[];
}

// The trip's own screens have them all.
const DIFFERENCES_SHOWN = 3;

export const useWording = ({
  kind,
  subject,
  figure: measured,
  context,
  occurredAt,
}: Deviation): Wording => {
  const t = useText(kindText);
  const term = useText(termText);
  const driving = useText(drivingText);
  const arrival = useText(arrivalText);
  const goods = useText(bringBackText);
  const format = useFormat();
  const value = Number(measured);

  const particulars = (): Particulars => {
    switch (kind) {
      case 'breakdown':
      case 'accident':
      case 'theft':
      case 'inspection':
      case 'closed_road':
        return {
          details: [
            t('reportedAt', { time: format.dateTime(occurredAt) }),
            context.endedAt && t('reportedOver'),
          ],
        };
      case 'far_from_pin':
        return { figure: format.distance(value) };
      case 'expense_over_limit':
        return {
          figure: format.money(measured ?? '', context.currency),
          limit: format.money(context.limit ?? '', context.currency),
        };
      case 'goods_difference':
      case 'stub_not_returned': {
        const { invoiceNumber: number, counts = [] } = context;
        const shown = kind === 'goods_difference' ? counts.slice(0, DIFFERENCES_SHOWN) : [];
        return {
          figure: titleOfGoods(number, goods),
          details: [
            ...shown.map(count => describeDifference(count, goods, format)),
            counts.length > DIFFERENCES_SHOWN && `+${counts.length - DIFFERENCES_SHOWN}`,
          ],
        };
      }
      case 'not_loaded': {
        const { invoices = [] } = context;
        return {
          figure: t('invoiceCount', { count: invoices.length }),
          details: [
            ...invoices
              .slice(0, DIFFERENCES_SHOWN)
              .map(({ number, customerName }) => `${number}, ${customerName}`),
            invoices.length > DIFFERENCES_SHOWN && `+${invoices.length - DIFFERENCES_SHOWN}`,
          ],
        };
      }
      case 'silence': {
        const { endedAt, isNavigating, activity, latePoints: count = 0 } = context;
        return {
          figure: format.duration(value),
          details: [
            !endedAt && t('stillSilent'),
            isNavigating && t('navigating'),
            activity && t('logged', { activity: term(`journey.${activity}`) }),
            count > 0 && t('latePoints', { count }),
          ],
        };
      }
      case 'driving_breach':
      case 'possible_breach': {
        const { rule, limitMinutes = 0, untimedStops: count = 0, unrecordedSince } = context;
        const duration = format.duration(value);
        return {
          figure: kind === 'possible_breach' ? t('upTo', { duration }) : duration,
          limit: format.duration(limitMinutes),
          details: [
            rule && driving(`rule.${rule}`),
            count > 0 && t('untimedStops', { count }),
            unrecordedSince && t('unrecordedSince', { time: format.dateTime(unrecordedSince) }),
          ],
        };
      }
      case 'window_at_risk':
      case 'window_missed':
      case 'long_wait':
      case 'late_start':
        return {
          figure: format.duration(value),
          details: [
            context.dueAt && t('due', { time: format.dateTime(context.dueAt) }),
            context.arrivalSource && arrival(`source.${context.arrivalSource}`),
          ],
        };
      case 'wrong_clock':
      case 'no_location':
      case 'after_cancellation':
      case 'after_reassignment':
      case 'after_removal':
        return {
          figure: value
            ? t(value > 0 ? 'ahead' : 'behind', { duration: format.duration(Math.abs(value)) })
            : undefined,
          details: [subject !== 'stop' && subject !== 'gap' && t(`subject.${subject}`)],
        };
      default:
        return {};
    }
  };

  const { figure, limit, details = [] } = particulars();
  return {
    figure,
    title: t(`title.${kind}`),
    explanation: t(`why.${kind}`, { figure, limit }),
    limit: limit && t('limit', { limit }),
    details: details.filter(detail => typeof detail === 'string'),
  };
};
