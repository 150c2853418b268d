import type { StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { spreadOut, type PlanDot, type PlanDrawing } from '@haulnote/pin-map/plan-layer';
import { useMemo } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { palette } from '../../../shared/theme';
import { isApproximate, type VehicleView } from '../plan-view.rule';
import { planText } from '../plan.locales';
import type { Desk } from './desk.hook';

export const usePlanDrawing = ({ view, opened, selection, isEditable }: Desk): PlanDrawing => {
  const t = useText(planText);
  return useMemo(() => {
    // In the order of their ids, so that a stop stays where it is drawn when it changes trips.
    const approximate = view.stops
      .flatMap(stop => (stop.place && isApproximate(stop) ? { id: stop.id, ...stop.place } : []))
      .sort((a, b) => (a.id < b.id ? -1 : 1));
    const spread = new Map(spreadOut(approximate).map(point => [point.id, point]));
    const isFaded = (vehicle?: VehicleView): boolean =>
      Boolean(opened && vehicle && vehicle !== opened);

    const dotsOf = (stops: StopToPlan[], vehicle?: VehicleView): PlanDot[] =>
      stops.flatMap((stop, index) => {
        if (!stop.place) return [];
        const { lat, lng, precision } = spread.get(stop.id) ?? stop.place;
        const facts = [
          stop.customerName,
          vehicle?.plate,
          precision !== 'pin' && t(`place.${precision}`),
        ];
        return {
          id: stop.id,
          lat,
          lng,
          label: facts.filter(Boolean).join(' · '),
          colour: vehicle?.colour ?? palette.secondary,
          isApproximate: precision !== 'pin',
          isSelected: isEditable && selection.has(stop.id),
          isFaded: isFaded(vehicle),
          number: vehicle && vehicle === opened ? index + 1 : undefined,
        };
      });

    const { depot } = view.settings;
    const trips = view.vehicles.map(vehicle => ({ vehicle, dots: dotsOf(vehicle.stops, vehicle) }));
    return {
      dots: [...trips.flatMap(({ dots }) => dots), ...dotsOf(view.waiting)],
      routes: trips
        .filter(({ dots }) => dots.length > 0)
        .map(({ vehicle, dots }) => ({
          points: depot ? [depot, ...dots, depot] : dots,
          colour: vehicle.colour,
          isFaded: isFaded(vehicle),
        })),
      depot: depot && { ...depot, label: t('depot') },
    };
  }, [view, opened, selection, isEditable, t]);
};
