import type { CommonReport } from '@haulnote/contract/imports/import.schema';
import { Button, Card, Progress, Text } from '@mantine/core';
import { Fragment, type ReactNode } from 'react';
import { isTemporary } from '../../../core/request-error';
import { commonText } from '../../../shared/i18n/common.locales';
import { describeError } from '../../../shared/i18n/describe-error.util';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { ExportMenu } from '../../../shared/ui/export-menu.component';
import { Page } from '../../../shared/ui/page.component';
import { useCounted } from '../hooks/counted.hook';
import { takenIn } from '../import-outcome.rule';
import { importsText } from '../imports.locales';
import type { ImportViewModel } from '../screens/import/import.view-model';
import { FileDrop, type WantedFiles } from './file-drop.component';

interface ImportFlowProps<Report extends CommonReport> {
  title: string;
  wanted: WantedFiles;
  model: ImportViewModel<Report>;
  /** The words on the button that adds what is new. */
  describeAdded(report: Report): string;
  renderPreview(report: Report): ReactNode;
  renderResult(report: Report): ReactNode;
}

/** Without a share, the bar only shows that work goes on. */
const Working = ({ share }: { share?: number }): ReactNode => {
  const label = useText(importsText)(share ? 'writing' : 'reading');
  return (
    <Card>
      <Text fw={700} mb="xs">
        {label} {share ? `${Math.round(share * 100)}%` : null}
      </Text>
      <Progress
        aria-label={label}
        size="lg"
        value={(share || 1) * 100}
        color={share ? 'action' : 'action.2'}
        animated
      />
    </Card>
  );
};

const Review = <Report extends CommonReport>({
  model,
  wanted,
  renderPreview,
}: ImportFlowProps<Report>): ReactNode => {
  const t = useText(importsText);
  const common = useText(commonText);
  const { files, choices, preview, report, commit } = model;
  const error = files.length > 0 && (preview.error ?? commit.error);
  const retry = preview.error && isTemporary(preview.error) && (
    <Button
      variant="default"
      size="xs"
      loading={preview.isFetching}
      onClick={() => preview.refetch()}
    >
      {common('retry')}
    </Button>
  );
  return (
    <>
      <FileDrop wanted={wanted} files={files} onChoose={model.chooseFiles}>
        {choices.leftOut.length > 0 && (
          <Button variant="default" onClick={model.bringBack}>
            {t('leftOut', { count: choices.leftOut.length })}
          </Button>
        )}
      </FileDrop>
      {error && (
        <Banner tone="failed" action={retry}>
          {describeError(error, importsText)}
        </Banner>
      )}
      {report ? (
        <Fragment key={model.chosenAt}>{renderPreview(report)}</Fragment>
      ) : (
        files.length > 0 && !error && <Working />
      )}
    </>
  );
};

/** The page of any import: its files, their preview, the saving and the result. */
export const ImportFlow = <Report extends CommonReport>(
  props: ImportFlowProps<Report>,
): ReactNode => {
  const { title, model, describeAdded, renderResult } = props;
  const t = useText(importsText);
  const counted = useCounted();
  const { report, commit } = model;

  if (commit.isSuccess) return <Page title={title}>{renderResult(commit.data)}</Page>;

  const labelOf = (previewed: Report): string | undefined => {
    const taken = counted(takenIn(previewed));
    const action = describeAdded(previewed);
    if (previewed.added > 0)
      return taken.count > 0 ? t('andChanges', { action, ...taken }) : action;
    if (taken.count > 0) return t('makeChanges', taken);
    return Object.keys(model.choices.answers).length > 0 ? t('saveAnswers') : undefined;
  };
  const label = report && labelOf(report);
  const actions = (
    <>
      <ExportMenu download={model.template} filters={{}} label={t('template')} />
      {label && (
        <Button
          disabled={!report?.isReady}
          loading={commit.isPending || !model.isCurrent}
          onClick={() => commit.mutate()}
        >
          {label}
        </Button>
      )}
    </>
  );
  return (
    <Page title={title} subtitle={t('subtitle')} actions={actions}>
      {commit.isPending ? <Working share={model.progress} /> : <Review {...props} />}
    </Page>
  );
};
