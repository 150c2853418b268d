import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../../../shared/i18n/text.hook';
import { importsText } from '../imports.locales';

export const ImportButton = (): ReactNode => (
  <Button
    component={Link}
    to="/trips/import"
    variant="default"
    leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
  >
    {useText(importsText)('open')}
  </Button>
);
