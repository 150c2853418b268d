import type { Extract, Region } from '@haulnote/contract/map/region.schema';
import { Card, Group, Stack, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { IoMapOutline } from 'react-icons/io5';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { IconDisc } from '../../../shared/ui/empty-state.component';
import { ProgressRow, TaskProgress } from '../../tasks';
import { stageOfExtract } from '../extract.rule';
import type { ExtractUpload } from '../hooks/extract-upload.hook';
import type { PartChoice } from '../hooks/part-choice.hook';
import { regionsText } from '../regions.locales';
import { EstimateStep } from './estimate-step.component';
import { PartDrawnStep, PartStep, StoppedStep } from './extract-steps.component';

const FileCard = ({
  fileName,
  detail,
  children,
}: PropsWithChildren<{ fileName: string; detail?: string }>): ReactNode => (
  <Card>
    <Stack gap="sm">
      <Group gap="sm" wrap="nowrap">
        <IconDisc icon={IoMapOutline} />
        <div>
          <Title order={2}>{fileName}</Title>
          <Text size="sm" c="dimmed">
            {detail}
          </Text>
        </div>
      </Group>
      {children}
    </Stack>
  </Card>
);

export const UploadCard = ({
  fileName,
  percent,
  cancel,
}: NonNullable<ExtractUpload['running']>): ReactNode => (
  <FileCard fileName={fileName}>
    <ProgressRow label={useText(regionsText)('uploading')} percent={percent} onCancel={cancel} />
  </FileCard>
);

interface ExtractCardProps {
  extract: Extract;
  replaced?: Region;
  partChoice: PartChoice;
}

export const ExtractCard = ({ extract, replaced, partChoice }: ExtractCardProps): ReactNode => {
  const t = useText(regionsText);
  const size = useFormat().fileSize(extract.sizeBytes);
  const stage = stageOfExtract(extract);
  const step = { extract, partChoice };

  const renderStep = (): ReactNode => {
    if (stage === 'working')
      return (
        <>
          <TaskProgress id={extract.taskId} label={t(`step.${extract.step}`)} text={regionsText} />
          <Text size="sm" c="dimmed">
            {t('mayLeave')}
          </Text>
        </>
      );
    if (partChoice.isOpen) return <PartStep {...step} />;
    if (extract.estimate)
      return <EstimateStep {...step} estimate={extract.estimate} replaced={replaced} />;
    return stage === 'part_drawn' ? <PartDrawnStep {...step} /> : <StoppedStep {...step} />;
  };

  return (
    <FileCard
      fileName={extract.fileName}
      detail={replaced ? `${size} · ${t('replaces', { name: replaced.name })}` : size}
    >
      {renderStep()}
    </FileCard>
  );
};
