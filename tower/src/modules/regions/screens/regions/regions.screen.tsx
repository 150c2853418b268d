import { REGION_LIMITS } from '@haulnote/contract/map/region.rule';
import { SimpleGrid, Stack, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { Loaded } from '../../../../shared/ui/loaded.component';
import { MapView, type MapViewPin } from '../../../map';
import { AddRegionCard } from '../../components/add-region-card.component';
import { ExtractCard, UploadCard } from '../../components/extract-card.component';
import { RegionList } from '../../components/region-list.component';
import { regionsText } from '../../regions.locales';
import { useRegionsViewModel } from './regions.view-model';

const NO_PINS: MapViewPin[] = [];

export const RegionsScreen = (): ReactNode => {
  const t = useText(regionsText);
  const { list, upload, isBusy, chooseFile, partChoice, map, showRegion } = useRegionsViewModel();
  return (
    <SimpleGrid cols={{ base: 1, md: 2 }} style={{ overflowWrap: 'anywhere' }}>
      <Loaded query={list}>
        {({ regions, extract }) => (
          <Stack gap="md">
            {upload.refusal && (
              <Banner tone="failed">
                {upload.refusal.fileName}
                <Text>{upload.refusal.reason}</Text>
              </Banner>
            )}
            {upload.running && <UploadCard {...upload.running} />}
            {!upload.running && extract && (
              <ExtractCard
                key={extract.id}
                extract={extract}
                replaced={regions.find(({ id }) => id === extract.regionId)}
                partChoice={partChoice}
              />
            )}
            {!upload.running && !extract && (
              <AddRegionCard
                isFull={regions.length >= REGION_LIMITS.perCompany}
                onChoose={() => chooseFile()}
              />
            )}
            {regions.length > 0 && (
              <RegionList
                regions={regions}
                onShow={showRegion}
                onReplace={isBusy ? undefined : chooseFile}
              />
            )}
          </Stack>
        )}
      </Loaded>
      <MapView label={t('map')} height="max(360px, 100vh - 190px)" pins={NO_PINS} {...map} />
    </SimpleGrid>
  );
};
