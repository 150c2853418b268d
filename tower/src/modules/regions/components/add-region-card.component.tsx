import { REGION_LIMITS } from '@haulnote/contract/map/region.rule';
import { PHONE_TILE_BUDGET_BYTES } from '@haulnote/contract/map/trip-tiles.rule';
import { Anchor, Button, Card, Group, List, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { regionsText } from '../regions.locales';

const SOURCES = [
  ['sourceOfCity', 'extract.bbbike.org'],
  ['sourceOfState', 'download.geofabrik.de'],
] as const;

export const AddRegionCard = ({
  isFull,
  onChoose,
}: {
  isFull: boolean;
  onChoose(): void;
}): ReactNode => {
  const t = useText(regionsText);
  const { fileSize } = useFormat();
  return (
    <Card>
      <Stack gap="sm">
        <Title order={2}>{t('add')}</Title>
        <Text>{t('addHint', { budget: fileSize(PHONE_TILE_BUDGET_BYTES) })}</Text>
        <List size="sm" spacing={4}>
          {SOURCES.map(([label, host]) => (
            <List.Item key={host}>
              {t(label)}{' '}
              <Anchor href={`https://${host}`} target="_blank" rel="noreferrer" underline="always">
                {host}
              </Anchor>
            </List.Item>
          ))}
        </List>
        <Group gap="sm">
          <Button
            leftSection={<IoCloudUploadOutline size={18} aria-hidden />}
            disabled={isFull}
            onClick={onChoose}
          >
            {t('upload')}
          </Button>
          <Text size="sm" c="dimmed">
            {isFull
              ? t('error.too_many_regions')
              : t('fileLimit', { size: fileSize(REGION_LIMITS.fileBytes) })}
          </Text>
        </Group>
      </Stack>
    </Card>
  );
};
