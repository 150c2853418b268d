import { FINEST_REGION_ZOOM } from '@haulnote/contract/map/region.rule';
import type { Region, RegionEstimate } from '@haulnote/contract/map/region.schema';
import { Button, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useApiForm } from '../../../shared/forms/api-form.hook';
import { TextField } from '../../../shared/forms/fields.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Fact } from '../../../shared/ui/fact.component';
import { TaskProgress } from '../../tasks';
import { suggestedNameOf } from '../extract.rule';
import { useExtentText } from '../hooks/extent-text.hook';
import { regionsText } from '../regions.locales';
import { regionsRepository } from '../regions.repository';
import { StepButtons, type StepProps } from './extract-steps.component';

export const EstimateStep = ({
  extract,
  estimate: { area, sizeBytes, seconds },
  replaced,
  partChoice,
}: StepProps & { estimate: RegionEstimate; replaced?: Region }): ReactNode => {
  const t = useText(regionsText);
  const format = useFormat();
  const extentOf = useExtentText();
  const form = useApiForm({
    initial: { name: replaced?.name ?? (area.name || suggestedNameOf(extract)) },
    check: regionsRepository.draw.check,
    send: body => regionsRepository.draw.send({ params: { id: extract.id }, body }),
    onDone: () => {},
    text: regionsText,
  });
  return (
    <Stack component="form" gap="sm" {...{ noValidate: true }} onSubmit={form.submit}>
      <SimpleGrid cols={{ base: 2, xs: 3 }} verticalSpacing="xs">
        <Fact label={t('area')}>{extentOf(area.bounds)}</Fact>
        <Fact label={t('size')}>{t('about', { amount: format.fileSize(sizeBytes) })}</Fact>
        <Fact label={t('time')}>
          {t('about', { amount: format.duration(Math.ceil(seconds / 60)) })}
        </Fact>
      </SimpleGrid>
      {area.maxZoom < FINEST_REGION_ZOOM && <Banner tone="neutral">{t('coarser')}</Banner>}
      {!replaced && <TextField form={form} name="name" label={t('name')} autoComplete="off" />}
      {extract.taskState === 'failed' && (
        <TaskProgress id={extract.taskId} label={t('step.draw')} text={regionsText} />
      )}
      {form.refusal && <Banner tone="failed">{form.refusal}</Banner>}
      <StepButtons extract={extract}>
        <Button variant="default" onClick={partChoice.open}>
          {t(extract.part ? 'chooseAnotherPart' : 'choosePart')}
        </Button>
        <Button type="submit" loading={form.isSending}>
          {t('draw')}
        </Button>
      </StepButtons>
    </Stack>
  );
};
