import type { Problems } from '@haulnote/contract/core/problem';
import { readTypedNumber, toTypedNumber } from '@haulnote/contract/core/typed-number.rule';
import type { PlanSettings } from '@haulnote/contract/planner/planner.schema';
import { readTypedPin, toTypedPin } from '@haulnote/contract/planning/typed-pin.rule';
import { useState } from 'react';
import { useApiForm, type ApiForm } from '../../../shared/forms/api-form.hook';
import { useLanguage } from '../../../shared/i18n/text.hook';
import type { PlanView } from '../plan-view.rule';
import { planFormText } from '../plan-form.locales';
import { plannerRepository } from '../planner.repository';

export interface SettingsValues {
  pin: string;
  startTime: string;
  workHours: string;
  stopMinutes: string;
  vehicleIds: string[];
}

/** A vehicle that already has a trip is left out, unless it has a draft too or none is free. */
const likelyVehicleIds = ({ vehicles }: PlanView): string[] => {
  const free = vehicles.filter(({ trips, stops }) => trips.length === 0 || stops.length > 0);
  return (free.length > 0 ? free : vehicles).map(({ id }) => id);
};

/** Saves the settings that were changed and, given `onSuggesting`, starts a suggestion with them. */
export const useSettingsForm = (
  plan: PlanView,
  { onSuggesting, onClose }: { onSuggesting?(taskId: string): void; onClose(): void },
): ApiForm<SettingsValues> => {
  const language = useLanguage();
  const { depot, startTime, workMinutes, stopMinutes } = plan.settings;
  const [initial] = useState<SettingsValues>({
    pin: toTypedPin(depot),
    startTime,
    workHours: toTypedNumber(String(Number((workMinutes / 60).toFixed(2))), language),
    stopMinutes: String(stopMinutes),
    vehicleIds: likelyVehicleIds(plan),
  });

  const numberOf = (typed: string): number =>
    Number(readTypedNumber(typed, language, 2).value || NaN);
  const changesOf = (values: SettingsValues): Partial<PlanSettings> => ({
    ...(values.pin !== initial.pin && { depot: readTypedPin(values.pin) }),
    ...(values.startTime !== initial.startTime && { startTime: values.startTime }),
    ...(values.workHours !== initial.workHours && {
      workMinutes: Math.round(numberOf(values.workHours) * 60),
    }),
    ...(values.stopMinutes !== initial.stopMinutes && {
      stopMinutes: numberOf(values.stopMinutes),
    }),
  });

  const check = (values: SettingsValues): Problems => {
    const found = plannerRepository.saveSettings.check(changesOf(values));
    return {
      ...(!readTypedPin(values.pin) && { pin: 'no_depot' }),
      ...(found.startTime && { startTime: 'required' }),
      ...(found.workMinutes && { workHours: 'not_work_hours' }),
      ...(found.stopMinutes && { stopMinutes: 'not_stop_minutes' }),
      ...(onSuggesting && values.vehicleIds.length === 0 && { vehicleIds: 'no_vehicle' }),
    };
  };

  return useApiForm({
    initial,
    text: planFormText,
    check,
    send: async values => {
      const changes = changesOf(values);
      if (Object.keys(changes).length > 0)
        await plannerRepository.saveSettings.send({ body: changes });
      const body = { day: plan.day, vehicles: values.vehicleIds.map(id => ({ id })) };
      return onSuggesting && plannerRepository.suggest.send({ body });
    },
    onDone: started => {
      if (started) onSuggesting?.(started.taskId);
      onClose();
    },
  });
};
