import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { isFailed, itemsOf } from '../../../store/outbox/item.rule';
import type { OutboxItem } from '../../../store/outbox/outbox.interface';
import { selectPendingItems } from '../../../store/outbox/outbox.selector';
import { useAppSelector } from '../../../store/store.hook';
import { useCause } from '../../sync-status';
import { deliveriesText } from '../deliveries.locales';

const UnsentLink = ({
  request,
  note,
}: {
  request: OutboxItem<'acceptance'>;
  note: Note;
}): ReactNode => {
  const t = useText(deliveriesText);
  const cause = useCause(request);
  // The note's own state already says that it is queued.
  if (!cause && note.acceptanceMessage !== 'sent') return null;
  const text = [t('linkUnsent', { phone: request.payload.phone }), cause].filter(Boolean).join(' ');
  return (
    <Banner
      tone={isFailed(request) ? 'failed' : 'unsent'}
      icon="phone-portrait-outline"
      text={text}
    />
  );
};

/** The requests for a note's link that the server has not taken, each with its reason. */
export const UnsentLinks = ({ note }: { note: Note }): ReactNode =>
  itemsOf(useAppSelector(selectPendingItems), 'acceptance')
    .filter(({ payload }) => payload.noteId === note.id)
    .map(request => <UnsentLink key={request.id} request={request} note={note} />);
