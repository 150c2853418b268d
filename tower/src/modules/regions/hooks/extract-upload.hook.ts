import {
  EXTRACT_START_BYTES,
  REGION_LIMITS,
  startsLikeExtract,
} from '@haulnote/contract/map/region.rule';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { queryClient } from '../../../core/query.client';
import { RequestError } from '../../../core/request-error';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { regionsText } from '../regions.locales';
import { regionsRepository } from '../regions.repository';

export interface ExtractUpload {
  start(file: File, replacedRegionId?: string): void;
  running: { fileName: string; percent: number; cancel(): void } | null;
  refusal: { fileName: string; reason: string } | null;
}

interface Order {
  file: File;
  regionId?: string;
  stop: AbortController;
}

/** Spares a long upload that the server would refuse. */
const checkFile = async (file: File): Promise<void> => {
  if (file.size > REGION_LIMITS.fileBytes) throw new RequestError(413, 'extract_too_large');
  if (!startsLikeExtract(await file.slice(0, EXTRACT_START_BYTES).text()))
    throw new RequestError(400, 'extract_damaged');
};

export const useExtractUpload = (): ExtractUpload => {
  const [percent, setPercent] = useState(0);
  const upload = useMutation({
    mutationFn: async ({ file, regionId, stop }: Order) => {
      setPercent(0);
      await checkFile(file);
      const form = new FormData();
      form.set('file', file);
      await regionsRepository.upload.send({
        query: { regionId },
        form,
        signal: stop.signal,
        onProgress: share => setPercent(Math.floor(share * 100)),
      });
    },
    onSuccess: () => queryClient.invalidateQueries(),
  });
  const { isPending, error, variables: order } = upload;
  const fileName = order?.file.name ?? '';
  return {
    start: (file, regionId) => upload.mutate({ file, regionId, stop: new AbortController() }),
    running: isPending ? { fileName, percent, cancel: () => order.stop.abort() } : null,
    refusal:
      error && !order.stop.signal.aborted
        ? { fileName, reason: describeError(error, regionsText) }
        : null,
  };
};
