import type { LayoutReport } from '@haulnote/contract/imports/import.schema';
import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { importsText } from '../imports.locales';

interface LeftOutColumnsProps {
  layouts: LayoutReport[];
  onChoose(): void;
}

/** Names the columns that hold values and are not imported. */
export const LeftOutColumns = ({ layouts, onChoose }: LeftOutColumnsProps): ReactNode => {
  const t = useText(importsText);
  const columns = layouts.flatMap(layout => layout.columns).filter(({ isLeftOut }) => isLeftOut);
  const titles = [...new Set(columns.map(({ title }) => title))];
  if (titles.length === 0) return null;
  return (
    <Banner
      tone="unsent"
      action={
        <Button variant="default" size="xs" onClick={onChoose}>
          {t('chooseColumns')}
        </Button>
      }
    >
      {t('columnsLeftOut', { count: titles.length, titles: titles.join(', ') })}
    </Banner>
  );
};
