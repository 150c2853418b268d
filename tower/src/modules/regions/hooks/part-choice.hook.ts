import type { Bounds } from '@haulnote/contract/map/map.schema';
import { overlapOf, regionAreaOf } from '@haulnote/contract/map/region.rule';
import type { Extract } from '@haulnote/contract/map/region.schema';
import { WORLD_BOUNDS } from '@haulnote/contract/map/tile.rule';
import { watchView } from '@haulnote/pin-map/area-layer';
import type { PinMap } from '@haulnote/pin-map/pin-map';
import { useEffect, useMemo, useState } from 'react';
import { stageOfExtract } from '../extract.rule';

export interface PartChoice {
  isOpen: boolean;
  open(): void;
  close(): void;
  /** What the map shows of the file. */
  part: Bounds | null;
  problem: 'outside' | 'too_wide' | null;
}

/** The part of an extract is chosen by moving the map. */
export const usePartChoice = (map: PinMap | null, extract?: Extract | null): PartChoice => {
  // By task, so that the choice closes once the next estimate starts.
  const [openedAtTaskId, setOpenedAtTaskId] = useState<string>();
  const [view, setView] = useState<Bounds | null>(null);
  const isOpen =
    !!extract && (extract.taskId === openedAtTaskId || stageOfExtract(extract) === 'too_large');
  useEffect(() => (map && isOpen ? watchView(map, setView) : undefined), [map, isOpen]);

  const covered = extract?.fileBounds ?? WORLD_BOUNDS;
  const part = useMemo(() => view && overlapOf(view, covered), [view, covered]);
  const problemOfPart = part && regionAreaOf(part) ? null : 'too_wide';
  return {
    isOpen,
    open: () => setOpenedAtTaskId(extract?.taskId),
    close: () => setOpenedAtTaskId(undefined),
    part,
    problem: part ? problemOfPart : 'outside',
  };
};
