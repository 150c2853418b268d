import type {
  CommonReport,
  ImportChoices,
  ImportReport,
  Layout,
  TripChoice,
} from '@haulnote/contract/imports/import.schema';
import { useDebouncedValue } from '@mantine/hooks';
import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useState } from 'react';
import type { Download } from '../../../../core/repository';
import { serverNow } from '../../../../core/server-clock';
import { useSocketEvent } from '../../../../shared/hooks/socket-event.hook';
import { useUnsavedWork } from '../../../../shared/leaving/unsaved-work.hook';
import { hasNews } from '../../import-outcome.rule';
import { importsRepository, type ImportRoutes, type ImportUpload } from '../../imports.repository';

interface Draft extends ImportUpload {
  chosenAt: number;
}

export interface ImportViewModel<Report extends CommonReport> extends Draft {
  preview: UseQueryResult<Report>;
  /** The preview of the present files, perhaps from before the last choice. */
  report: Report | undefined;
  isCurrent: boolean;
  commit: UseMutationResult<Report, Error, void>;
  /** The share of the stops written so far. */
  progress: number;
  template: Download;
  chooseFiles(files: File[]): void;
  chooseLayout(id: string, changes: Layout): void;
  chooseTrip(key: string, changes: TripChoice): void;
  /** The key is a change's id, or a question for all that ask it. */
  answer(key: string, isTaken: boolean): void;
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
    answers: {},
    plannedStart: dayjs(serverNow()).add(1, 'hour').startOf('hour').toISOString(),
  },
});

export const useImportViewModel = <Report extends CommonReport>(
  routes: ImportRoutes<Report>,
): ImportViewModel<Report> => {
  const [draft, setDraft] = useState(() => draftOf([]));
  const [asked] = useDebouncedValue(draft, TYPING_PAUSE_MS, { leading: true });
  const [progress, setProgress] = useState(0);

  const preview = useQuery({
    queryKey: ['import', asked.chosenAt, asked.choices],
    queryFn: () => routes.preview(asked),
    enabled: asked.files.length > 0,
    gcTime: 0,
    // The operator may have gone to add a missing vehicle or driver.
    refetchOnWindowFocus: ({ state }) => state.data?.isReady === false,
    placeholderData: (previous, query) =>
      query?.queryKey[1] === asked.chosenAt ? previous : undefined,
  });

  const commit = useMutation({
    mutationFn: () =>
      routes.commit({
        ...draft,
        choices: { ...draft.choices, previewed: preview.data?.fingerprint },
      }),
    onMutate: () => setProgress(0),
    onError: () => {
      preview.refetch();
    },
  });

  useSocketEvent(importsRepository.progress, setProgress);
  useUnsavedWork(() => preview.data !== undefined && hasNews(preview.data) && !commit.isSuccess);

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
    template: routes.template,
    chooseFiles: files => change(draftOf(files, layouts)),
    chooseLayout: (id, changes) =>
      choose({ layouts: { ...layouts, [id]: { ...layouts[id], ...changes } } }),
    chooseTrip: (key, changes) =>
      choose({ trips: { ...trips, [key]: { ...trips[key], ...changes } } }),
    answer: (key, isTaken) => {
      const answers = { ...draft.choices.answers, [key]: isTaken };
      // An answer for all replaces the single ones that were given before it.
      for (const { id, question } of preview.data?.changes ?? [])
        if (question === key) delete answers[id];
      choose({ answers });
    },
    leaveOut: file => choose({ leftOut: [...leftOut, file] }),
    bringBack: () => choose({ leftOut: [] }),
  };
};

export const useTripImportViewModel = (): ImportViewModel<ImportReport> =>
  useImportViewModel(importsRepository.trips);
