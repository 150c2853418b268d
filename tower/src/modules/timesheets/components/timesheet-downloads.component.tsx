import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDocumentTextOutline } from 'react-icons/io5';
import { useDownload } from '../../../shared/hooks/download.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { ExportMenu } from '../../../shared/ui/export-menu.component';
import { timesheetsText } from '../timesheets.locales';
import { timesheetsRepository } from '../timesheets.repository';

/** For one driver, or for all when none is named. */
export const TimesheetDownloads = (query: { month: string; driverId?: string }): ReactNode => {
  const t = useText(timesheetsText);
  const { mutate, isPending } = useDownload(timesheetsRepository.print);
  return (
    <>
      <ExportMenu download={timesheetsRepository.export} filters={query} label={t('export')} />
      <Button
        loading={isPending}
        leftSection={<IoDocumentTextOutline size={18} aria-hidden />}
        onClick={() => mutate({ query })}
      >
        {t('print')}
      </Button>
    </>
  );
};
