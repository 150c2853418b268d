import { EXPORT_FORMATS } from '@haulnote/contract/core/export.schema';
import { Button, Menu } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import type { Download } from '../../core/repository';
import { useDownload } from '../hooks/download.hook';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';

/** Saves every page of a list, by its present filters and in the operator's language. */
export const ExportMenu = ({
  download,
  filters,
  label,
}: {
  download: Download;
  filters: object;
  label?: string;
}): ReactNode => {
  const t = useText(commonText);
  const { mutate, isPending } = useDownload(download);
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
          <Menu.Item
            key={format}
            onClick={() => mutate({ query: { ...filters, after: undefined, format } })}
          >
            {format.toUpperCase()}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
};
