import type { Bounds } from '@haulnote/contract/map/map.schema';
import type { Extract } from '@haulnote/contract/map/region.schema';
import { Button, Group, Text, type ButtonProps } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';
import { IoCheckmarkCircleOutline } from 'react-icons/io5';
import { useRequest } from '../../../shared/hooks/request.hook';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { TaskProgress, useTask } from '../../tasks';
import { stageOfExtract } from '../extract.rule';
import { useExtentText } from '../hooks/extent-text.hook';
import type { PartChoice } from '../hooks/part-choice.hook';
import { regionsText } from '../regions.locales';
import { regionsRepository } from '../regions.repository';

export interface StepProps {
  extract: Extract;
  partChoice: PartChoice;
}

/** A step's own buttons, after the one that discards the file. */
export const StepButtons = ({
  extract: { id },
  children,
}: PropsWithChildren<{ extract: Extract }>): ReactNode => {
  const t = useText(regionsText);
  const discard = useRequest(regionsRepository.discard);
  return (
    <Group gap="xs" mt={4}>
      <Button
        variant="default"
        mr="auto"
        loading={discard.isPending}
        onClick={() => discard.mutate({ params: { id } })}
      >
        {t('discard')}
      </Button>
      {children}
    </Group>
  );
};

const EstimateButton = ({
  extract: { id },
  bounds,
  ...button
}: ButtonProps & { extract: Extract; bounds: Bounds | null }): ReactNode => {
  const estimate = useRequest(regionsRepository.estimate, { text: regionsText });
  const part = bounds && { west: bounds[0], south: bounds[1], east: bounds[2], north: bounds[3] };
  return (
    <Button
      loading={estimate.isPending}
      onClick={() => estimate.mutate({ params: { id }, body: { part } })}
      {...button}
    />
  );
};

export const PartStep = ({ extract, partChoice }: StepProps): ReactNode => {
  const t = useText(regionsText);
  const common = useText(commonText);
  const extentOf = useExtentText();
  const { part, problem } = partChoice;
  const isNeeded = stageOfExtract(extract) === 'too_large';
  return (
    <>
      {isNeeded && (
        <Banner tone="unsent">{t(extract.part ? 'partTooLarge' : 'fileTooLarge')}</Banner>
      )}
      <Text>{t('partHint')}</Text>
      <Text fw={600} c={problem ? 'failed.8' : undefined}>
        {t(`part.${problem ?? 'fits'}`, { extent: part ? extentOf(part) : '' })}
      </Text>
      <StepButtons extract={extract}>
        {!isNeeded && (
          <Button variant="default" onClick={partChoice.close}>
            {common('cancel')}
          </Button>
        )}
        <EstimateButton extract={extract} bounds={part} disabled={problem !== null}>
          {t('estimatePart')}
        </EstimateButton>
      </StepButtons>
    </>
  );
};

export const PartDrawnStep = ({ extract, partChoice }: StepProps): ReactNode => {
  const t = useText(regionsText);
  return (
    <>
      <Banner tone="done" icon={IoCheckmarkCircleOutline}>
        {t('partDrawn')}
      </Banner>
      <StepButtons extract={extract}>
        <Button onClick={partChoice.open}>{t('chooseAnotherPart')}</Button>
      </StepButtons>
    </>
  );
};

/** An estimate that failed or was cancelled. */
export const StoppedStep = ({ extract, partChoice }: StepProps): ReactNode => {
  const t = useText(regionsText);
  const common = useText(commonText);
  const code = useTask(extract.taskId).status?.failure?.code;
  const hasNoRoads = code === 'extract_without_roads';
  const isFileUseless = code === 'extract_damaged' || (hasNoRoads && !extract.part);
  return (
    <>
      <TaskProgress id={extract.taskId} label={t('step.estimate')} text={regionsText} />
      <StepButtons extract={extract}>
        {!isFileUseless && (
          <Button variant="default" onClick={partChoice.open}>
            {t('choosePart')}
          </Button>
        )}
        {!isFileUseless && !hasNoRoads && (
          <EstimateButton extract={extract} bounds={extract.part}>
            {common('retry')}
          </EstimateButton>
        )}
      </StepButtons>
    </>
  );
};
