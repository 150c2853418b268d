import { Button, Card, Group, Progress, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCheckmarkOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { isTemporary } from '../../../../core/request-error';
import { commonText } from '../../../../shared/i18n/common.locales';
import { describeError } from '../../../../shared/i18n/describe-error.util';
import { useFormat, useText } from '../../../../shared/i18n/text.hook';
import { Banner } from '../../../../shared/ui/banner.component';
import { EmptyState } from '../../../../shared/ui/empty-state.component';
import { ExportMenu } from '../../../../shared/ui/export-menu.component';
import { Page } from '../../../../shared/ui/page.component';
import { FileDrop } from '../../components/file-drop.component';
import { Preview } from '../../components/preview.component';
import { importsText } from '../../imports.locales';
import { useImportViewModel, type ImportViewModel } from './import.view-model';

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

const Review = ({ model }: { model: ImportViewModel }): ReactNode => {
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
      <FileDrop files={files} onChoose={model.chooseFiles}>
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
        <Preview key={model.chosenAt} report={report} model={model} />
      ) : (
        files.length > 0 && !error && <Working />
      )}
    </>
  );
};

export const ImportScreen = (): ReactNode => {
  const t = useText(importsText);
  const format = useFormat();
  const model = useImportViewModel();
  const { report, commit } = model;
  const { added = 0, updated = 0 } = commit.data ?? report ?? {};
  const changes = { count: added + updated, shown: format.number(added + updated) };

  if (commit.isSuccess) {
    return (
      <Page title={t('title')}>
        <Card role="status">
          <EmptyState
            icon={IoCheckmarkOutline}
            tone="done"
            title={t('done', changes)}
            hint={t(changes.count > 0 ? 'doneHint' : 'nothingNew')}
          >
            <Group gap="xs" mt="xs">
              <Button variant="default" onClick={() => model.chooseFiles([])}>
                {t('importMore')}
              </Button>
              <Button component={Link} to="/trips">
                {t('seeTrips')}
              </Button>
            </Group>
          </EmptyState>
        </Card>
      </Page>
    );
  }

  const actions = (
    <>
      <ExportMenu download={model.template} filters={{}} label={t('template')} />
      {changes.count > 0 && (
        <Button
          disabled={!report?.isReady}
          loading={commit.isPending || !model.isCurrent}
          onClick={() => commit.mutate()}
        >
          {t('commit', changes)}
        </Button>
      )}
    </>
  );
  return (
    <Page title={t('title')} subtitle={t('subtitle')} actions={actions}>
      {commit.isPending ? <Working share={model.progress} /> : <Review model={model} />}
    </Page>
  );
};
