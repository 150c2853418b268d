import { inOrderOf } from '@haulnote/contract/core/in-order.util';
import type { BestOrder } from '@haulnote/contract/planner/planner.schema';
import { Button, ColorSwatch, Text, TextInput, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { useRequest } from '../../../shared/hooks/request.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { showToast } from '../../../shared/ui/toast.util';
import { DriverSelect } from '../../accounts';
import { estimateText } from '../estimate.locales';
import type { Desk } from '../hooks/desk.hook';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import type { VehicleView } from '../plan-view.rule';
import { planText } from '../plan.locales';
import { plannerRepository } from '../planner.repository';
import { BestOrderDialog } from './best-order-dialog.component';

interface DraftToolsProps {
  desk: Desk;
  vehicle: VehicleView;
  /** Only its name, to leave room for other tools. */
  isBrief: boolean;
}

export const DraftTools = ({ desk, vehicle, isBrief }: DraftToolsProps): ReactNode => {
  const t = useText(planText);
  const estimate = useText(estimateText);
  const format = useFormat();
  const words = useEstimateWords();
  const search = useRequest(plannerRepository.findDraftOrder);
  const { view, isEditable, changeDraft } = desk;
  const { id, draft, stops } = vehicle;
  const startTime = draft.startTime ?? view.startTime;

  const acceptOrder = ({ from, to }: BestOrder): void => {
    if (from.join() === draft.stops.map(stop => stop.id).join())
      changeDraft(id, { stops: inOrderOf(to, draft.stops) });
    else showToast(estimate('error.plan_changed'), 'failed');
    search.reset();
  };

  return (
    <>
      <ColorSwatch size={10} withShadow={false} color={vehicle.colour} />
      <Title order={2} fz="sm">
        {vehicle.plate}
      </Title>
      {isEditable && !isBrief && (
        <>
          <DriverSelect
            size="xs"
            w={170}
            clearable
            aria-label={t('driver')}
            placeholder={t('anyDriver')}
            value={draft.driverId}
            onChange={driverId => changeDraft(id, { driverId })}
          />
          <TextInput
            key={startTime}
            type="time"
            size="xs"
            aria-label={t('start')}
            defaultValue={startTime}
            onBlur={({ target }) =>
              target.value !== startTime && changeDraft(id, { startTime: target.value || null })
            }
            onKeyDown={({ key, currentTarget }) => key === 'Enter' && currentTarget.blur()}
          />
        </>
      )}
      {stops.length > 0 && (
        <Text size="xs" c="dimmed" flex={1} truncate>
          {words.distance(vehicle.estimate.metres)} ·{' '}
          {t('backAt', { time: format.time(view.clock.instantAt(vehicle.estimate.endAt)) })}
        </Text>
      )}
      {isEditable && !isBrief && stops.length > 1 && (
        <Button
          size="xs"
          variant="default"
          disabled={desk.editor.unsaved.length > 0}
          loading={search.isPending}
          onClick={() => search.mutate({ body: { day: view.day, vehicleId: id } })}
        >
          {estimate('bestOrder')}
        </Button>
      )}
      {search.data && (
        <BestOrderDialog
          taskId={search.data.taskId}
          stops={stops}
          onAccept={acceptOrder}
          onClose={search.reset}
        />
      )}
    </>
  );
};
