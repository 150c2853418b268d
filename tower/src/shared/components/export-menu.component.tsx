import { EXPORT_FORMATS } from '@haulnote/contract/core/export.schema';
import type { Route } from '@haulnote/contract/core/route';
import { Button, Menu } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { saveFile } from '../../core/api.client';
import { commonText } from '../i18n/common.locales';
import { describeError } from '../i18n/describe-error.util';
import { useLanguage, useText } from '../i18n/text.hook';
import { showToast } from '../ui/toast.util';

/** Saves every page of a list, by its present filters and in the operator's language. */
export const ExportMenu = ({
  route,
  filters,
  label,
}: {
  route: Route;
  filters: object;
  label?: string;
}): ReactNode => {
  const t = useText(commonText);
  const language = useLanguage();
  const { mutate, isPending } = useMutation({
    mutationFn: (format: string) =>
      saveFile(route, { query: { ...filters, after: undefined, format, language } }),
    onError: error => showToast(describeError(error), 'failed'),
  });
  return (
    <Menu position="bottom-end" shadow="md" width="target">
      <Menu.Target>
        <Button
          variant="default"
          loading={isPending}
          leftSection={<IoDownloadOutline size={18} aria-hidden />}
        >
          {label ?? t('export')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        {EXPORT_FORMATS.map(format => (
          <Menu.Item key={format} onClick={() => mutate(format)}>
            {format.toUpperCase()}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
};
