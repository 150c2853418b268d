import type { Region } from '@haulnote/contract/map/region.schema';
import { Anchor, Box, Card, Divider, Group, Stack, Text, Title } from '@mantine/core';
import { Fragment, useState, type ReactNode } from 'react';
import { IoCloudUploadOutline, IoPencilOutline, IoTrashOutline } from 'react-icons/io5';
import { commonText } from '../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { ActionMenu } from '../../../shared/ui/action-menu.component';
import { useExtentText } from '../hooks/extent-text.hook';
import { regionsText } from '../regions.locales';
import { RemoveRegionDialog, RenameRegionDialog } from './region-dialogs.component';

interface RegionListProps {
  regions: Region[];
  onShow(region: Region): void;
  /** Left out while no file can be taken. */
  onReplace?(region: Region): void;
}

export const RegionList = ({ regions, onShow, onReplace }: RegionListProps): ReactNode => {
  const t = useText(regionsText);
  const common = useText(commonText);
  const format = useFormat();
  const extentOf = useExtentText();
  const [renamed, setRenamed] = useState<Region | null>(null);
  const [removed, setRemoved] = useState<Region | null>(null);

  const renderRegion = (region: Region): ReactNode => (
    <Group wrap="nowrap">
      <Box flex={1}>
        <Anchor component="button" fw={600} ta="left" mih={24} onClick={() => onShow(region)}>
          {region.name}
        </Anchor>
        <Text size="sm" c="dimmed">
          {extentOf(region.bounds)} · {format.fileSize(region.sizeBytes)} ·{' '}
          {t('drawnFrom', { date: format.date(region.drawnAt), file: region.fileName })}
        </Text>
      </Box>
      <ActionMenu
        label={common('actionsFor', { name: region.name })}
        actions={[
          { label: t('rename'), icon: IoPencilOutline, run: () => setRenamed(region) },
          onReplace !== undefined && {
            label: t('replace'),
            icon: IoCloudUploadOutline,
            run: () => onReplace(region),
          },
          {
            label: common('remove'),
            icon: IoTrashOutline,
            isDestructive: true,
            run: () => setRemoved(region),
          },
        ]}
      />
    </Group>
  );

  return (
    <Card>
      <Stack gap="xs">
        <Title order={2}>{t('regions')}</Title>
        {regions
          .toSorted((a, b) => a.name.localeCompare(b.name))
          .map(region => (
            <Fragment key={region.id}>
              <Divider />
              {renderRegion(region)}
            </Fragment>
          ))}
      </Stack>
      {renamed && <RenameRegionDialog region={renamed} onClose={() => setRenamed(null)} />}
      {removed && <RemoveRegionDialog region={removed} onClose={() => setRemoved(null)} />}
    </Card>
  );
};
