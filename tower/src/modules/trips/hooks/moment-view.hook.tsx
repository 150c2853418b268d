import type { Moment } from '@haulnote/contract/planning/timeline.rule';
import type { LateFlag } from '@haulnote/contract/trips/record.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import {
  describeLength,
  describeOrigin,
} from '@haulnote/presentation/journey/logbook-wording.util';
import { logbookText } from '@haulnote/presentation/journey/logbook.locales';
import { reviewTones } from '@haulnote/presentation/look/state-tones';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Group } from '@mantine/core';
import type { ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoArrowRedoOutline,
  IoCashOutline,
  IoCloseOutline,
  IoCloudOfflineOutline,
  IoCubeOutline,
  IoFlagOutline,
  IoPlayOutline,
  IoReceiptOutline,
  IoTimeOutline,
} from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { statusTones, type Tone } from '../../../shared/theme';
import { Pill } from '../../../shared/ui/pill.component';
import { MediaThumb } from '../../media';
import { NoteProof } from '../../proof';
import { pathOfStop, WhereaboutsLink } from '../../stops';
import { tripsText } from '../trips.locales';

export interface MomentView {
  icon: IconType;
  tone: Tone;
  /** Its parts; the missing ones are left out. */
  title: (string | false)[];
  to?: string;
  badge?: ReactNode;
  flag?: LateFlag | null;
  note?: string | null;
  body?: ReactNode;
}

/** How each kind of moment reads on the timeline. */
export const useMomentView = (moment: Moment): MomentView => {
  const t = useText(tripsText);
  const term = useText(termText);
  const logbook = useText(logbookText);
  const byOffice = useText(correctionText)('byOffice');
  const format = useFormat();

  switch (moment.kind) {
    case 'started':
    case 'ended': {
      const title = [t(`moment.${moment.kind}`), `${format.reading(moment.odometer)} km`];
      const badge = moment.isByOffice && <Pill tone="neutral">{byOffice}</Pill>;
      return moment.kind === 'started'
        ? { icon: IoPlayOutline, tone: 'action', title, badge }
        : { icon: IoFlagOutline, tone: 'done', title, badge };
    }
    case 'cancelled':
      return { icon: IoCloseOutline, tone: 'failed', title: [t('moment.cancelled')] };
    case 'silence':
      return {
        icon: IoCloudOfflineOutline,
        tone: 'unsent',
        title: [t('moment.silence'), format.duration(moment.minutes)],
      };
    case 'note': {
      const { note, stop } = moment;
      return {
        icon: IoCubeOutline,
        tone: statusTones[note.outcome],
        title: [term(`status.${note.outcome}`), (note.revision ?? stop).customer.name],
        to: pathOfStop({ id: stop.id, tripId: note.tripId }),
        body: <NoteProof note={note} invoices={stop.invoices} />,
      };
    }
    case 'departure':
      return {
        icon: IoArrowRedoOutline,
        tone: 'neutral',
        title: [t('moment.departure', { name: moment.stop.customerName })],
        badge: <WhereaboutsLink stop={moment.stop} />,
      };
    case 'journey': {
      const { event } = moment;
      const origin = describeOrigin(event, logbook);
      return {
        icon: IoTimeOutline,
        tone: 'neutral',
        title: [term(`journey.${event.type}`), describeLength(moment, logbook, format) ?? false],
        badge: origin && <Pill tone={origin.tone}>{origin.label}</Pill>,
        flag: event.flag,
        note: origin?.detail ?? event.note,
      };
    }
    case 'advance':
      return {
        icon: IoCashOutline,
        tone: 'neutral',
        title: [t('moment.advance'), format.money(moment.advance.amount, moment.advance.currency)],
        note: moment.advance.note,
      };
    case 'expense': {
      const { id, category, amount, currency, reviewStatus, receiptKey, flag, note } =
        moment.expense;
      return {
        icon: IoReceiptOutline,
        tone: 'neutral',
        title: [term(`category.${category}`), format.money(amount, currency)],
        to: `/expenses?expense=${id}`,
        badge: <Pill tone={reviewTones[reviewStatus]}>{term(`review.${reviewStatus}`)}</Pill>,
        flag,
        note,
        body: receiptKey && (
          <Group>
            <MediaThumb storageKey={receiptKey} label={t('receipt')} />
          </Group>
        ),
      };
    }
  }
};
