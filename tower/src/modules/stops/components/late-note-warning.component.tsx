import { lateNoteOf } from '@haulnote/contract/deliveries/delivery.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoTimeOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Loaded } from '../../../shared/ui/loaded.component';
import { pathOfStop } from '../stop-action.rule';
import { stopActionsText } from '../stop-actions.locales';
import { stopsRepository } from '../stops.repository';
import { NoteDetail } from './note-detail.component';

/** Puts a stop's late note before whoever would send the stop out again. */
export const LateNoteWarning = ({ id, onLeave }: { id: string; onLeave(): void }): ReactNode => {
  const t = useText(stopActionsText);
  const show = (stop: Delivery): ReactNode => {
    const note = lateNoteOf(stop);
    const link = (
      <Button
        component={Link}
        to={pathOfStop(stop)}
        variant="default"
        size="xs"
        flex="none"
        onClick={onLeave}
      >
        {t('openStop')}
      </Button>
    );
    return (
      <>
        <Banner tone="unsent" icon={IoTimeOutline} action={link}>
          {t('alreadyRecorded', { name: stop.customer.name })}
        </Banner>
        {note && <NoteDetail stop={stop} note={note} />}
      </>
    );
  };
  return <Loaded query={useLiveQuery(stopsRepository.one, { params: { id } })}>{show}</Loaded>;
};
