import { isLocated } from '@haulnote/contract/core/place.util';
import { acceptanceStageOf, isFarFromPin } from '@haulnote/contract/deliveries/note.rule';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { acceptanceTones } from '@haulnote/presentation/look/state-tones';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { termText } from '@haulnote/presentation/text/term.locales';
import { Button, Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDocumentOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Fact } from '../../../shared/ui/fact.component';
import { Pill, StatusPill } from '../../../shared/ui/pill.component';
import { TypedText } from '../../../shared/ui/text.component';
import { mediaRepository, MediaThumb } from '../../media';

/** Everything that one delivery note proves. */
export const NoteProof = ({ note }: { note: Note }): ReactNode => {
  const t = useText(proofText);
  const term = useText(termText);
  const format = useFormat();
  const stage = acceptanceStageOf(note, Date.now());
  const photos = note.attachments.filter(({ kind }) => kind === 'photo');
  const files = note.attachments.filter(({ kind }) => kind === 'file');
  const distance =
    note.distanceMetres === null
      ? t(isLocated(note) ? 'noPin' : 'noLocation')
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
      {note.missedEdit && <Banner tone="occurrence">{t('missedEdit')}</Banner>}
      <TypedText>{note.text}</TypedText>
      <Group gap="lg" align="flex-start" style={{ rowGap: 6 }}>
        {(note.receiverName || note.receiverDoc) && (
          <Fact label={t('receiver')}>
            {[note.receiverName, note.receiverDoc].filter(Boolean).join(' · ')}
          </Fact>
        )}
        <Fact label={t('recorded')}>{format.dateTime(note.createdAt)}</Fact>
        <Fact label={t('received')}>{note.receivedAt && format.dateTime(note.receivedAt)}</Fact>
        <Fact label={t('distance')}>
          {isFarFromPin(note.distanceMetres) ? <Pill tone="occurrence">{distance}</Pill> : distance}
        </Fact>
        {stage && (
          <Fact label={`${t('acceptance')} · ${note.acceptancePhone}`}>
            <Pill tone={acceptanceTones[stage]}>{term(`acceptance.${stage}`)}</Pill>{' '}
            {note.acceptedAt && format.dateTime(note.acceptedAt)}
          </Fact>
        )}
      </Group>
      {(note.signatureKey || note.attachments.length > 0) && (
        <Group gap="xs">
          {note.signatureKey && (
            <MediaThumb
              storageKey={note.signatureKey}
              label={t('signature')}
              width={176}
              fit="contain"
            />
          )}
          {photos.map(({ id, storageKey }, index) => (
            <MediaThumb
              key={id}
              storageKey={storageKey}
              label={t('photo', { number: index + 1 })}
            />
          ))}
          {files.map(({ id, storageKey, name, sizeBytes }) => (
            <Button
              key={id}
              component="a"
              href={mediaRepository.urlOf(storageKey)}
              download={name ?? ''}
              variant="default"
              size="xs"
              leftSection={<IoDocumentOutline aria-hidden />}
            >
              {name ?? t('file')} · {format.fileSize(sizeBytes)}
            </Button>
          ))}
        </Group>
      )}
    </Stack>
  );
};
