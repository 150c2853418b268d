import { LIMITS } from '@haulnote/contract/core/limits';
import { commitImport, previewImport } from '@haulnote/contract/imports/import.route';
import {
  IMPORT_PROGRESS_EVENT,
  type ImportChoices,
  type ImportReport,
  type Layout,
  type TripChoice,
} from '@haulnote/contract/imports/import.schema';
import { useDebouncedValue } from '@mantine/hooks';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { callApi } from '../../../../core/api.client';
import { socket } from '../../../../core/live.client';
import { RequestError } from '../../../../core/request-error';
import { sizeOf } from '../../components/file-drop.component';

interface Draft {
  chosenAt: number;
  files: File[];
  choices: ImportChoices;
}

export interface ImportViewModel extends Draft {
  preview: UseQueryResult<ImportReport>;
  /** The preview of the present files, perhaps from before the last choice. */
  report: ImportReport | undefined;
  isCurrent: boolean;
  commit: UseMutationResult<ImportReport, Error, void>;
  /** The share of the stops written so far. */
  progress: number;
  chooseFiles(files: File[]): void;
  chooseLayout(id: string, changes: Layout): void;
  chooseTrip(key: string, changes: TripChoice): void;
  leaveOut(file: string): void;
  bringBack(): void;
}

const TYPING_PAUSE_MS = 250;

const draftOf = (files: File[], layouts: ImportChoices['layouts'] = {}): Draft => ({
  chosenAt: Date.now(),
  files,
  choices: {
    layouts,
    trips: {},
    leftOut: [],
    plannedStart: dayjs().add(1, 'hour').startOf('hour').toISOString(),
  },
});

const send = async (
  route: typeof previewImport | typeof commitImport,
  { files, choices }: Draft,
): Promise<ImportReport> => {
  if (sizeOf(files) > LIMITS.importBytes) throw new RequestError(413, 'too_many_bytes');
  const form = new FormData();
  form.set('choices', JSON.stringify(choices));
  files.forEach(file => form.append('file', file));
  return callApi(route, { form }).catch(async error => {
    // A browser will not send a file that changed after it was chosen, and says only that the request failed.
    const reads = await Promise.allSettled(files.map(file => file.slice(0, 1).arrayBuffer()));
    throw reads.some(({ status }) => status === 'rejected')
      ? new RequestError(400, 'file_changed')
      : error;
  });
};

export const useImportViewModel = (): ImportViewModel => {
  const [draft, setDraft] = useState(() => draftOf([]));
  const [asked] = useDebouncedValue(draft, TYPING_PAUSE_MS, { leading: true });
  const [progress, setProgress] = useState(0);

  const preview = useQuery({
    queryKey: ['import', asked.chosenAt, asked.choices],
    queryFn: () => send(previewImport, asked),
    enabled: asked.files.length > 0,
    gcTime: 0,
    // The operator may have gone to add a missing vehicle or driver.
    refetchOnWindowFocus: ({ state }) =>
      Boolean(state.data?.trips.some(({ unsettled }) => unsettled.length > 0)),
    placeholderData: (previous, query) =>
      query?.queryKey[1] === asked.chosenAt ? previous : undefined,
  });

  const commit = useMutation({
    mutationFn: () => send(commitImport, draft),
    onMutate: () => setProgress(0),
    onError: () => {
      preview.refetch();
    },
  });

  useEffect(() => {
    socket.on(IMPORT_PROGRESS_EVENT, setProgress);
    return () => {
      socket.off(IMPORT_PROGRESS_EVENT, setProgress);
    };
  }, []);

  const { layouts, trips, leftOut } = draft.choices;
  const change = (next: Draft): void => {
    commit.reset();
    setDraft(next);
  };
  const choose = (changes: Partial<ImportChoices>): void =>
    change({ ...draft, choices: { ...draft.choices, ...changes } });

  return {
    ...draft,
    preview,
    report: asked.files === draft.files ? preview.data : undefined,
    isCurrent: asked === draft && !preview.isFetching,
    commit,
    progress,
    chooseFiles: files => change(draftOf(files, layouts)),
    chooseLayout: (id, changes) =>
      choose({ layouts: { ...layouts, [id]: { ...layouts[id], ...changes } } }),
    chooseTrip: (key, changes) =>
      choose({ trips: { ...trips, [key]: { ...trips[key], ...changes } } }),
    leaveOut: file => choose({ leftOut: [...leftOut, file] }),
    bringBack: () => choose({ leftOut: [] }),
  };
};
