import { Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLocation, useNavigate, useSearchParams } from 'react-router';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';

/** Turns pages through `after` in the address. */
export const Pager = ({ next }: { next: string | null }): ReactNode => {
  const t = useText(commonText);
  const navigate = useNavigate();
  const cameByNext = useLocation().state === 'next';
  const [search, setSearch] = useSearchParams();
  const { after, ...filters } = Object.fromEntries(search);
  if (!after && !next) return null;
  return (
    <Group justify="flex-end" gap="xs" p="sm">
      {after && (
        <Button variant="default" size="xs" onClick={() => setSearch(filters)}>
          {t('firstPage')}
        </Button>
      )}
      {after && cameByNext && (
        <Button variant="default" size="xs" onClick={() => navigate(-1)}>
          {t('previousPage')}
        </Button>
      )}
      {next && (
        <Button
          variant="default"
          size="xs"
          onClick={() => setSearch({ ...filters, after: next }, { state: 'next' })}
        >
          {t('nextPage')}
        </Button>
      )}
    </Group>
  );
};
