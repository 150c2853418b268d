import type { Note } from '@haulnote/contract/deliveries/note.schema';
import type { RevisionInvoice } from '@haulnote/contract/deliveries/revision.schema';
import { filesOfNote } from '@haulnote/contract/proof/note-files.rule';
import { labelFiles } from '@haulnote/presentation/proof/file-labels.util';
import { proofText } from '@haulnote/presentation/proof/proof.locales';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { FileButton, MediaThumb } from '../../media';

const WIDE = 176;
const SQUARE = 88;

/** A note's signature, stubs, photos and files. */
export const NoteFiles = ({
  note,
  invoices,
}: {
  note: Note;
  invoices: readonly RevisionInvoice[];
}): ReactNode => {
  const t = useText(proofText);
  const format = useFormat();
  const files = labelFiles(filesOfNote(note), invoices, { t, format });
  const pictures = files.filter(({ role }) => role !== 'file');
  const documents = note.attachments.filter(({ kind }) => kind === 'file');
  if (files.length === 0) return null;

  return (
    <Group gap="xs" align="flex-start">
      {pictures.map(({ role, storageKey, label, addedLater }, position) => {
        const width = role === 'photo' && !addedLater ? SQUARE : WIDE;
        return (
          <Stack key={position} gap={2} w={width}>
            <MediaThumb
              storageKey={storageKey}
              label={label}
              width={width}
              fit={role === 'signature' ? 'contain' : 'cover'}
            />
            {role === 'stub' && <Text size="xs">{label}</Text>}
            {addedLater && (
              <Text size="xs" c="dimmed">
                {addedLater}
              </Text>
            )}
          </Stack>
        );
      })}
      {documents.map(({ id, storageKey, name, sizeBytes }) => (
        <FileButton key={id} storageKey={storageKey} name={name}>
          {name ?? t('file')} · {format.fileSize(sizeBytes)}
        </FileButton>
      ))}
    </Group>
  );
};
