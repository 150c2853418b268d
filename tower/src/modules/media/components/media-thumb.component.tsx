import { Image, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { palette } from '../../../shared/theme';
import { Dialog } from '../../../shared/ui/dialog.component';
import { mediaRepository } from '../media.repository';

interface MediaThumbProps {
  storageKey: string;
  label: string;
  width?: number;
  height?: number;
  fit?: 'cover' | 'contain';
}

/** A picture that opens in full. It lies on white, so that a transparent signature stays legible. */
export const MediaThumb = ({
  storageKey,
  label,
  height = 88,
  width = height,
  fit = 'cover',
}: MediaThumbProps): ReactNode => {
  const [isOpen, { open, close }] = useDisclosure();
  const picture = { src: mediaRepository.urlOf(storageKey), alt: label, bg: palette.card };
  return (
    <>
      <UnstyledButton onClick={open} bdrs="md" display="block">
        <Image
          {...picture}
          src={mediaRepository.thumbnailUrlOf(storageKey)}
          loading="lazy"
          w={width}
          h={height}
          fit={fit}
          radius="md"
          bd={`1px solid ${palette.border}`}
        />
      </UnstyledButton>
      {isOpen && (
        <Dialog title={label} size="xl" onClose={close}>
          <a href={picture.src} target="_blank" rel="noreferrer">
            <Image {...picture} fit="contain" mah="70vh" />
          </a>
        </Dialog>
      )}
    </>
  );
};
