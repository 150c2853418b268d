import type { Problems } from '@haulnote/contract/core/problem';
import { LIMITS } from '@haulnote/contract/core/limits';
import { estimateTrip, termsOfDraft } from '@haulnote/contract/planner/estimate.rule';
import type { TripName } from '@haulnote/contract/planner/planner.schema';
import { Table, Text } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { v4 as newId } from 'uuid';
import { useApiForm, type ApiForm } from '../../../shared/forms/api-form.hook';
import { CheckField, TextField, useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useText } from '../../../shared/i18n/text.hook';
import { FittingTable } from '../../../shared/ui/fitting-table.component';
import { DriverSelect } from '../../accounts';
import { stopRowsText } from '../../stops';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import { planFormText } from '../plan-form.locales';
import type { PlanView, VehicleView } from '../plan-view.rule';
import { planText } from '../plan.locales';
import { plannerRepository } from '../planner.repository';
import { WarningPills } from './warning-pills.component';

interface TripValues {
  isChosen: boolean;
  code: string;
  driverId: string | null;
  startTime: string;
}

interface ReleaseValues {
  /** By vehicle id. */
  trips: Record<string, TripValues>;
}

const TripRow = ({
  form,
  plan,
  vehicle,
}: {
  form: ApiForm<ReleaseValues>;
  plan: PlanView;
  vehicle: VehicleView;
}): ReactNode => {
  const t = useText(planText);
  const formText = useText(planFormText);
  const words = useEstimateWords();
  const { id, plate, stops, draft } = vehicle;
  const { startTime, driverId } = useWatch({ control: form.control, name: `trips.${id}` });
  const { onChange } = useField({ form, name: `trips.${id}.driverId` });
  const terms = termsOfDraft(
    plan,
    { ...vehicle, draft: { ...draft, startTime: startTime || null } },
    plan.clock,
  );
  return (
    <Table.Tr style={{ verticalAlign: 'top' }}>
      <Table.Td pt={11}>
        <CheckField form={form} name={`trips.${id}.isChosen`} label={plate} fw={700} />
      </Table.Td>
      <Table.Td>
        <TextField
          form={form}
          name={`trips.${id}.code`}
          size="xs"
          maxLength={LIMITS.shortText}
          aria-label={`${formText('code')}, ${plate}`}
          placeholder={formText('automatic')}
        />
      </Table.Td>
      <Table.Td>
        <DriverSelect
          size="xs"
          clearable
          aria-label={`${t('driver')}, ${plate}`}
          placeholder={t('anyDriver')}
          value={driverId}
          onChange={onChange}
        />
        {!driverId && !vehicle.hasDrivers && (
          <Text size="xs" c="unsent.8">
            {formText('nobodyDrives')}
          </Text>
        )}
      </Table.Td>
      <Table.Td>
        <TextField
          form={form}
          name={`trips.${id}.startTime`}
          size="xs"
          type="time"
          aria-label={`${t('start')}, ${plate}`}
        />
      </Table.Td>
      <Table.Td pt={11}>
        {useText(stopRowsText)('stops', { count: stops.length })} · {words.weightOf(stops)}
        <WarningPills vehicle={{ ...vehicle, estimate: estimateTrip(terms, stops) }} />
      </Table.Td>
    </Table.Tr>
  );
};

interface ReleaseDialogProps {
  plan: PlanView;
  onReleased(trips: TripName[]): void;
  onClose(): void;
}

export const ReleaseDialog = ({
  plan: livePlan,
  onReleased,
  onClose,
}: ReleaseDialogProps): ReactNode => {
  const t = useText(planText);
  const formText = useText(planFormText);
  // What is released is what this dialog opened with. The server refuses it if that has changed.
  const [{ plan, requestId }] = useState(() => ({ plan: livePlan, requestId: newId() }));
  const { day, clock } = plan;
  const drafts = plan.vehicles.filter(({ stops }) => stops.length > 0);
  const chosenIn = (trips: ReleaseValues['trips']): (TripValues & { vehicle: VehicleView })[] =>
    drafts
      .map(vehicle => ({ ...(trips[vehicle.id] as TripValues), vehicle }))
      .filter(trip => trip.isChosen);
  const valuesOf = ({ draft, stops }: VehicleView): TripValues => ({
    isChosen: !stops.some(stop => stop.hasLateNote),
    code: '',
    driverId: draft.driverId,
    startTime: draft.startTime ?? plan.startTime,
  });

  const form = useApiForm<ReleaseValues, { trips: TripName[] }>({
    initial: { trips: Object.fromEntries(drafts.map(vehicle => [vehicle.id, valuesOf(vehicle)])) },
    text: planFormText,
    check: ({ trips }): Problems => {
      const chosen = chosenIn(trips);
      if (chosen.length === 0) return { [`trips.${drafts[0]?.id}.isChosen`]: 'no_vehicle' };
      return Object.fromEntries(
        chosen
          .filter(trip => !trip.startTime)
          .map(({ vehicle }) => [`trips.${vehicle.id}.startTime`, 'required']),
      );
    },
    send: values => {
      const trips = chosenIn(values.trips).map(({ vehicle, code, driverId, startTime }) => ({
        vehicleId: vehicle.id,
        code,
        driverId,
        plannedStart: clock.instantAt(clock.secondsAtTime(startTime)),
        stops: vehicle.stops.map(({ id, revision }) => ({ id, revision })),
      }));
      return plannerRepository.release.send({ body: { requestId, day, trips } });
    },
    onDone: ({ trips }) => onReleased(trips),
  });
  const count = chosenIn(useWatch({ control: form.control, name: 'trips' })).length;

  return (
    <FormDialog
      title={formText('releaseTitle')}
      size={920}
      form={form}
      submitLabel={formText('releaseTrips', { count })}
      aside={
        <Text c="dimmed" mb={8}>
          {formText('releaseHint')}
        </Text>
      }
      onClose={onClose}
    >
      <FittingTable miw={760} horizontalSpacing={6} verticalSpacing={6}>
        <Table.Thead>
          <Table.Tr>
            <Table.Th w={130}>{formText('vehicle')}</Table.Th>
            <Table.Th w={140}>{formText('code')}</Table.Th>
            <Table.Th w={230}>{t('driver')}</Table.Th>
            <Table.Th w={120}>{t('start')}</Table.Th>
            <Table.Th>{t('load')}</Table.Th>
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {drafts.map(vehicle => (
            <TripRow key={vehicle.id} form={form} plan={plan} vehicle={vehicle} />
          ))}
        </Table.Tbody>
      </FittingTable>
    </FormDialog>
  );
};
