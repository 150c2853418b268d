import { lacksLink, standsByOffice } from '@haulnote/contract/acceptance/withheld-link.rule';
import { acceptanceStageOf } from '@haulnote/contract/deliveries/note.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { acceptanceTones } from '@haulnote/presentation/look/state-tones';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { serverNow } from '../../../core/server-clock';
import { useRequest } from '../../../shared/hooks/request.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Fact } from '../../../shared/ui/fact.component';
import { Pill } from '../../../shared/ui/pill.component';
import { proofRepository } from '../proof.repository';

export const NoteAcceptance = ({ note }: { note: Note }): ReactNode => {
  const t = useText(proofText);
  const term = useText(termText);
  const format = useFormat();
  const { mutate: sendLink, isPending } = useRequest(proofRepository.sendWithheldLink);
  const stage = acceptanceStageOf(note, serverNow());
  const canSend = standsByOffice(note) && lacksLink(stage);
  if (!stage) return null;

  return (
    <Fact label={`${t('acceptance')} · ${note.acceptancePhone}`}>
      <Pill tone={acceptanceTones[stage]}>
        {canSend && stage === 'withheld' ? t('linkNotSent') : term(`acceptance.${stage}`)}
      </Pill>{' '}
      {note.acceptedAt && format.dateTime(note.acceptedAt)}
      {canSend && (
        <Button
          variant="default"
          size="xs"
          loading={isPending}
          onClick={() => sendLink({ params: { id: note.id } })}
        >
          {t('sendLink')}
        </Button>
      )}
    </Fact>
  );
};
