import { isLocated } from '@haulnote/contract/core/place.util';
import { isFarFromPin } from '@haulnote/contract/deliveries/note.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import { arrivalText } from '@haulnote/presentation/arrivals/arrival.locales';
import { stayFactsOf } from '@haulnote/presentation/arrivals/stay-facts.util';
import {
  erasureRemarkOf,
  officeRemarkOf,
  revisionRemarkOf,
  standingRemarkOf,
} from '@haulnote/presentation/proof/note-remarks.util';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoBusinessOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Fact } from '../../../shared/ui/fact.component';
import { Pill, StatusPill } from '../../../shared/ui/pill.component';
import { TypedText } from '../../../shared/ui/text.component';
import { NoteAcceptance } from './note-acceptance.component';
import { NoteFiles } from './note-files.component';

interface NoteProofProps {
  note: Note;
  /** Those that its stop shows, by which its stubs are named. */
  invoices?: readonly RevisionInvoice[];
}

/** Everything that one delivery note proves. */
export const NoteProof = ({ note, invoices = [] }: NoteProofProps): ReactNode => {
  const t = useText(proofText);
  const term = useText(termText);
  const format = useFormat();
  const stay = stayFactsOf(note, { t: useText(arrivalText), format, moment: format.dateTime });
  const revisionRemark = revisionRemarkOf(note, { t, format });
  const standingRemark = standingRemarkOf(note, { t, format });
  const officeRemark = officeRemarkOf(note, { t, format });
  const erasureRemark = erasureRemarkOf(note, { t, format });
  const noPlace = note.erasedAt ? 'placeErased' : 'noLocation';
  const distance =
    note.distanceMetres === null
      ? t(isLocated(note) ? 'noPin' : noPlace)
      : format.distance(note.distanceMetres);

  return (
    <Stack gap="xs">
      {(note.flag || note.occurrenceLabel) && (
        <Group gap="xs">
          <StatusPill status={note.outcome} />
          {note.flag && <Pill tone="occurrence">{term(`flag.${note.flag}`)}</Pill>}
          {note.occurrenceLabel && (
            <Text fw={600}>
              {note.occurrenceCode} · {note.occurrenceLabel}
            </Text>
          )}
        </Group>
      )}
      {officeRemark && (
        <Banner tone="neutral" icon={IoBusinessOutline}>
          {officeRemark}
        </Banner>
      )}
      {erasureRemark && <Banner tone="neutral">{erasureRemark}</Banner>}
      {revisionRemark && <Banner tone="occurrence">{revisionRemark}</Banner>}
      {standingRemark && <Text c="dimmed">{standingRemark}</Text>}
      <TypedText>{note.text}</TypedText>
      <Group gap="lg" align="flex-start" style={{ rowGap: 6 }}>
        {(note.receiverName || note.receiverDoc) && (
          <Fact label={t('receiver')}>
            {[note.receiverName, note.receiverDoc].filter(Boolean).join(' · ')}
          </Fact>
        )}
        {stay.map(([label, value]) => (
          <Fact key={label} label={label}>
            {value}
          </Fact>
        ))}
        {stay.length === 0 && <Fact label={t('recorded')}>{format.dateTime(note.createdAt)}</Fact>}
        <Fact label={t('received')}>{note.receivedAt && format.dateTime(note.receivedAt)}</Fact>
        <Fact label={t('distance')}>
          {isFarFromPin(note.distanceMetres) ? <Pill tone="occurrence">{distance}</Pill> : distance}
        </Fact>
        <NoteAcceptance note={note} />
      </Group>
      <NoteFiles note={note} invoices={note.revision?.invoices ?? invoices} />
    </Stack>
  );
};
