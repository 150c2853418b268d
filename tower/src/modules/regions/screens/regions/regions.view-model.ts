import type { Point } from '@haulnote/contract/core/place.util';
import type { Extract, Region } from '@haulnote/contract/map/region.schema';
import { cornersOf } from '@haulnote/contract/map/view.rule';
import { outlineArea } from '@haulnote/pin-map/area-layer';
import type { PinMap } from '@haulnote/pin-map/pin-map';
import { useFileDialog } from '@mantine/hooks';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import { useLiveQuery } from '../../../../shared/hooks/live-query.hook';
import { tones } from '../../../../shared/theme';
import { stageOfExtract } from '../../extract.rule';
import { useExtractUpload, type ExtractUpload } from '../../hooks/extract-upload.hook';
import { usePartChoice, type PartChoice } from '../../hooks/part-choice.hook';
import { regionsRepository } from '../../regions.repository';

interface RegionsViewModel {
  list: UseQueryResult<{ regions: Region[]; extract: Extract | null }>;
  upload: ExtractUpload;
  /** One file is worked on at a time. */
  isBusy: boolean;
  chooseFile(replaced?: Region): void;
  partChoice: PartChoice;
  map: { frame: Point[]; fitKey: string; onReady(map: PinMap): void };
  showRegion(region: Region): void;
}

export const useRegionsViewModel = (): RegionsViewModel => {
  const list = useLiveQuery(regionsRepository.list, {});
  const { extract, regions = [] } = list.data ?? {};
  const [map, setMap] = useState<PinMap | null>(null);
  const partChoice = usePartChoice(map, extract);

  const upload = useExtractUpload();
  const replacedId = useRef<string>(undefined);
  const fileDialog = useFileDialog({
    accept: '.pbf',
    multiple: false,
    resetOnOpen: true,
    onChange: files => files?.[0] && upload.start(files[0], replacedId.current),
  });

  // A region that was asked for stays in view until the extract takes its next step.
  const [asked, setAsked] = useState({ regionId: '', taskId: extract?.taskId, count: 0 });
  const askedRegion = regions.find(
    ({ id }) => id === asked.regionId && asked.taskId === extract?.taskId,
  );
  const stage = extract && stageOfExtract(extract);
  const extractBounds = stage === 'part_drawn' ? null : (extract?.part ?? extract?.fileBounds);
  const shown = askedRegion?.bounds ?? extractBounds ?? regions.at(-1)?.bounds;

  const outlined = partChoice.isOpen ? partChoice.part : shown;
  const tone = partChoice.isOpen && partChoice.problem ? 'failed' : 'action';
  useEffect(
    () => (map && outlined ? outlineArea(map, outlined, tones[tone].solid) : undefined),
    [map, outlined, tone],
  );

  return {
    list,
    upload,
    isBusy: upload.running !== null || stage === 'working',
    chooseFile: replaced => {
      replacedId.current = replaced?.id;
      fileDialog.open();
    },
    partChoice,
    map: {
      frame: shown ? cornersOf(shown) : [],
      fitKey: `${shown} ${asked.count}`,
      onReady: setMap,
    },
    showRegion: ({ id }) =>
      setAsked({ regionId: id, taskId: extract?.taskId, count: asked.count + 1 }),
  };
};
