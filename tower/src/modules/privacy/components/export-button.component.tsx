import type { PersonRef } from '@haulnote/contract/privacy/privacy.schema';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoDownloadOutline } from 'react-icons/io5';
import { useDownload } from '../../../shared/hooks/download.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { inputFor, privacyRepository } from '../privacy.repository';

export const ExportButton = ({ person, size }: { person: PersonRef; size?: 'xs' }): ReactNode => {
  const t = useText(commonText);
  const download = useDownload(privacyRepository.export);
  return (
    <Button
      variant="default"
      size={size}
      flex="none"
      leftSection={<IoDownloadOutline size={16} aria-hidden />}
      loading={download.isPending}
      onClick={() => download.mutate(inputFor(person))}
    >
      {t('export')}
    </Button>
  );
};
