import { Image, UnstyledButton } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { palette } from '../../../shared/theme';
import { Dialog } from '../../../shared/ui/dialog.component';
import { usePicture } from '../picture.hook';
import { RemovedPicture } from './removed-picture.component';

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
  const { url, thumbnailUrl, isRemoved, checkRemoval } = usePicture(storageKey);
  const [isLoaded, { open: markLoaded }] = useDisclosure();
  if (isRemoved) return <RemovedPicture width={width} height={height} />;
  const picture = { src: url, alt: label, bg: palette.card, onError: checkRemoval };
  return (
    <>
      <UnstyledButton onClick={open} bdrs="md" display="block">
        <Image
          {...picture}
          src={thumbnailUrl}
          loading="lazy"
          bg={isLoaded ? palette.card : palette.border}
          onLoad={markLoaded}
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
