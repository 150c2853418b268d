import { gramsOf } from '@haulnote/contract/planner/estimate.rule';
import { readTypedPin, toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { Anchor, Box, Checkbox, Group, Input, SimpleGrid, Stack, Text } from '@mantine/core';
import { useMemo, useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { ApiForm } from '../../../shared/forms/api-form.hook';
import { TextField, useField } from '../../../shared/forms/fields.component';
import { FormDialog } from '../../../shared/forms/form-dialog.component';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { MapView, type MapViewPin } from '../../map';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import { useSettingsForm, type SettingsValues } from '../hooks/settings-form.hook';
import { planFormText } from '../plan-form.locales';
import type { PlanView } from '../plan-view.rule';
import { planText } from '../plan.locales';

interface FieldsProps {
  form: ApiForm<SettingsValues>;
  plan: PlanView;
}

const DepotFields = ({ form, plan }: FieldsProps): ReactNode => {
  const t = useText(planFormText);
  const label = useText(planText)('depot');
  const typedPin = useWatch({ control: form.control, name: 'pin' });
  // The map follows a pin that is typed, and holds still under a click.
  const [lastTyped, setLastTyped] = useState('');
  const pins = useMemo((): MapViewPin[] => {
    const pin = readTypedPin(typedPin);
    return pin ? [{ ...pin, id: 'depot', text: '', label, tone: 'action' }] : [];
  }, [typedPin, label]);
  const setPin = (pin: string): void =>
    form.setValue('pin', pin, { shouldDirty: true, shouldValidate: form.formState.isSubmitted });
  return (
    <Stack gap="xs" flex="1 1 340px">
      <TextField
        form={form}
        name="pin"
        label={label}
        description={t('depotHint')}
        autoComplete="off"
        onChange={({ target }) => {
          setPin(target.value);
          setLastTyped(target.value);
        }}
      />
      <MapView
        label={t('depotMap')}
        height={300}
        pins={pins}
        frame={pins.length > 0 ? pins : plan.stops.flatMap(({ place }) => place ?? [])}
        fitKey={lastTyped}
        onMapClick={point => setPin(toTypedPin(point))}
      />
    </Stack>
  );
};

const VehicleChoice = ({ form, plan: { vehicles } }: FieldsProps): ReactNode => {
  const t = useText(planFormText);
  const plan = useText(planText);
  const words = useEstimateWords();
  const { value, onChange, error } = useField({ form, name: 'vehicleIds' });
  const chosen = value as string[];
  const areAll = chosen.length === vehicles.length;
  return (
    <Box pos="relative">
      <Anchor
        component="button"
        type="button"
        size="xs"
        pos="absolute"
        right={0}
        top={4}
        onClick={() => onChange(areAll ? [] : vehicles.map(({ id }) => id))}
      >
        {t(areAll ? 'chooseNone' : 'chooseAll')}
      </Anchor>
      <Checkbox.Group label={t('vehiclesToFill')} value={chosen} onChange={onChange}>
        <Box mah={270} p={2} style={{ overflowY: 'auto' }}>
          {vehicles.map(({ id, plate, model, driverName, capacityKg, trips }) => (
            <Group key={id} gap="xs" py={4} wrap="nowrap">
              <Checkbox value={id} label={plate} fw={700} flex="none" />
              <Text size="xs" c={trips.length > 0 ? 'unsent.8' : 'dimmed'} flex={1} truncate>
                {trips.length > 0
                  ? plan('hasTrips', { codes: trips.map(({ code }) => code).join(', ') })
                  : (driverName ?? model)}
              </Text>
              <Text size="xs">{words.kilograms(gramsOf(capacityKg))}</Text>
            </Group>
          ))}
        </Box>
      </Checkbox.Group>
      {error && <Input.Error role="alert">{error}</Input.Error>}
    </Box>
  );
};

interface SettingsDialogProps {
  plan: PlanView;
  /** Makes this the dialog of Suggest trips, which asks for the depot only while there is none. */
  onSuggesting?(taskId: string): void;
  onClose(): void;
}

export const SettingsDialog = ({ plan, onSuggesting, onClose }: SettingsDialogProps): ReactNode => {
  const t = useText(planFormText);
  const format = useFormat();
  const title = useText(planText)(onSuggesting ? 'suggest' : 'settings');
  const form = useSettingsForm(plan, { onSuggesting, onClose });
  const [asksDepot] = useState(!onSuggesting || !plan.settings.depot);
  const { clock, startTime } = plan;
  return (
    <FormDialog
      title={title}
      size={asksDepot ? 900 : 500}
      form={form}
      submitLabel={onSuggesting && title}
      onClose={onClose}
    >
      <Group align="flex-start" gap="lg">
        {asksDepot && <DepotFields form={form} plan={plan} />}
        <Stack gap="sm" flex={onSuggesting ? '1 1 420px' : '0 1 220px'} miw={0}>
          <SimpleGrid cols={onSuggesting ? 3 : 1} spacing="xs">
            <TextField form={form} name="startTime" type="time" label={t('startTime')} />
            <TextField form={form} name="workHours" inputMode="decimal" label={t('workHours')} />
            <TextField
              form={form}
              name="stopMinutes"
              inputMode="numeric"
              label={t('stopMinutes')}
            />
          </SimpleGrid>
          {startTime !== plan.settings.startTime && (
            <Text size="xs" c="dimmed">
              {t('startPassed', {
                time: format.time(clock.instantAt(clock.secondsAtTime(startTime))),
              })}
            </Text>
          )}
          {onSuggesting && <VehicleChoice form={form} plan={plan} />}
        </Stack>
      </Group>
    </FormDialog>
  );
};
