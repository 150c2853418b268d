import { Box, Button, Card, FileButton, Group, Text } from '@mantine/core';
import { useRef, useState, type DragEvent, type PropsWithChildren, type ReactNode } from 'react';
import { IoCloudUploadOutline, IoDocumentsOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette, tones } from '../../../shared/theme';
import { EmptyState, IconDisc } from '../../../shared/ui/empty-state.component';
import { sizeOf } from '../file-size.rule';
import { importsText } from '../imports.locales';

const NAMES_SHOWN = 12;

export const SHEET_ENDINGS = '.csv,.tsv,.txt,.xlsx';

export interface WantedFiles {
  title: string;
  hint: string;
  endings: string;
}

interface FileDropProps extends PropsWithChildren {
  wanted: WantedFiles;
  files: readonly File[];
  onChoose(files: File[]): void;
}

/** Invites files, and shrinks to one line that names them once there are some. */
export const FileDrop = ({ wanted, files, onChoose, children }: FileDropProps): ReactNode => {
  const t = useText(importsText);
  const format = useFormat();
  const [isHovered, setHovered] = useState(false);
  const resetInput = useRef<() => void>(null);
  const isEmpty = files.length === 0;

  const choose = (chosen: File[]): void => {
    if (chosen.length > 0) onChoose(chosen);
    // Or the same file, once mended, could not be chosen again.
    resetInput.current?.();
  };
  const onDrag = (event: DragEvent): void => {
    event.preventDefault();
    setHovered(event.type === 'dragover');
    if (event.type === 'drop') choose([...event.dataTransfer.files]);
  };
  const picker = (
    <FileButton multiple accept={wanted.endings} resetRef={resetInput} onChange={choose}>
      {props => (
        <Button {...props} variant={isEmpty ? 'filled' : 'default'} mt={isEmpty ? 'xs' : 0}>
          {t(isEmpty ? 'choose' : 'chooseAgain')}
        </Button>
      )}
    </FileButton>
  );

  return (
    <Card
      py={isEmpty ? 80 : 'sm'}
      bg={isHovered ? tones.action.tint : undefined}
      bd={isEmpty ? `2px dashed ${isHovered ? tones.action.solid : palette.border}` : undefined}
      onDragOver={onDrag}
      onDragLeave={onDrag}
      onDrop={onDrag}
    >
      {isEmpty ? (
        <EmptyState icon={IoCloudUploadOutline} title={wanted.title} hint={wanted.hint}>
          {picker}
        </EmptyState>
      ) : (
        <Group gap="sm" wrap="nowrap">
          <IconDisc icon={IoDocumentsOutline} />
          <Box flex={1} miw={0}>
            <Text fw={700} truncate>
              {files
                .slice(0, NAMES_SHOWN)
                .map(({ name }) => name)
                .join(', ')}
            </Text>
            <Text size="xs" c="dimmed">
              {t('files', { count: files.length })} · {format.fileSize(sizeOf(files))}
            </Text>
          </Box>
          {children}
          {picker}
        </Group>
      )}
    </Card>
  );
};
