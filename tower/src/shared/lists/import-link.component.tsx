import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { useText } from '../i18n/text.hook';
import { rowText } from './row.locales';

/** Leads from a list to its import. */
export const ImportLink = ({
  to,
  isInEmptyList,
}: {
  to: string;
  isInEmptyList?: boolean;
}): ReactNode => (
  <Button
    component={Link}
    to={to}
    variant="default"
    mt={isInEmptyList ? 'xs' : 0}
    leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
  >
    {useText(rowText)(isInEmptyList ? 'importSheet' : 'import')}
  </Button>
);
