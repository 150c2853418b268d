import { isClosedAllDay, receivesThisDay, workEndOf } from '@haulnote/contract/planner/day.rule';
import type { StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { stopText } from '@haulnote/presentation/planning/stop.locales';
import { Anchor } from '@mantine/core';
import { Link } from 'react-router';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { palette, type Tone } from '../../../shared/theme';
import { stopCell, type StopColumn } from '../../stops';
import { LockButton } from '../components/lock-button.component';
import { areaOf, type VehicleView } from '../plan-view.rule';
import { planText } from '../plan.locales';
import type { Desk } from './desk.hook';
import { useEstimateWords } from './estimate-words.hook';

type Column = StopColumn<StopToPlan>;

// These outlive a render, so that the list is sorted again only when its stops change.
const nameOf = (stop: StopToPlan): string => stop.customerName;
const invoicesOf = (stop: StopToPlan): string => stop.invoiceNumbers.join(', ');
const gramsOf = (stop: StopToPlan): number => stop.grams;
const closingOf = ({ windows }: StopToPlan): number =>
  Math.min(Number.MAX_SAFE_INTEGER, ...windows.map(({ to }) => to));

export const useStopColumns = (desk: Desk): Column[] => {
  const t = useText(planText);
  const stopWords = useText(stopText);
  const format = useFormat();
  const words = useEstimateWords();
  const { view, opened, suggestion } = desk;
  const startTime = opened?.draft.startTime ?? view.startTime;
  const workEndsAt = workEndOf({ ...view, startTime }, view.clock);
  const timeAt = (seconds: number): string => format.time(view.clock.instantAt(seconds));

  const receivingOf = ({ windows }: StopToPlan): string => {
    if (isClosedAllDay(windows)) return t('closed');
    if (!receivesThisDay(windows, workEndsAt))
      return format.dateTime(view.clock.instantAt(windows[0]?.from ?? 0));
    return windows.map(({ from, to }) => `${timeAt(Math.max(0, from))}–${timeAt(to)}`).join(', ');
  };

  /** The one thing that the planner most needs to know of a stop. */
  const remarkOf = (stop: StopToPlan): { text: string; tone?: Tone } => {
    const reason = !opened && suggestion.reasons.get(stop.id);
    const lateSeconds = opened?.estimate.visits[opened.stops.indexOf(stop)]?.lateSeconds;
    if (stop.hasLateNote) return { text: t('reason.late_note'), tone: 'failed' };
    if (!receivesThisDay(stop.windows, workEndsAt))
      return { text: t('reason.not_this_day'), tone: opened ? 'failed' : 'occurrence' };
    if (lateSeconds)
      return { text: t('late', { time: words.duration(lateSeconds) }), tone: 'failed' };
    if (!stop.place) return { text: t('reason.no_place'), tone: 'unsent' };
    if (reason && reason !== 'no_place' && reason !== 'late_note')
      return { text: t(`reason.${reason}`), tone: 'occurrence' };
    if (view.editedStopIds.includes(stop.id)) return { text: t('edited'), tone: 'action' };
    if (stop.isWindowRenewed) return { text: t('windowRenewed'), tone: 'action' };
    if (stop.returnReason) return { text: stopWords(`returned.${stop.returnReason}`) };
    return { text: stop.isRedelivery ? t('redelivery') : '' };
  };

  const customer: Column = {
    title: stopWords('customer'),
    width: '2.2fr',
    sortKey: nameOf,
    render: stop => (
      <Anchor
        component={Link}
        to={`/deliveries/${stop.id}`}
        inherit
        fw={600}
        c={palette.text}
        tabIndex={-1}
        draggable={false}
        title={[stop.customerName, stop.addressText, invoicesOf(stop)].join('\n')}
      >
        {stop.customerName}
      </Anchor>
    ),
  };
  const listed = opened?.stops ?? view.waiting;
  const isOneCity = new Set(listed.map(({ city }) => city).filter(Boolean)).size === 1;
  const area: Column = {
    title: t('district'),
    width: '1.6fr',
    sortKey: areaOf,
    render: stop => {
      const name = (isOneCity && stop.district) || areaOf(stop) || stop.addressText;
      const precision = stop.place?.precision ?? 'pin';
      return precision === 'pin'
        ? stopCell(name, { title: stop.addressText })
        : stopCell(`≈ ${name}`, { title: `${stop.addressText}\n${t(`place.${precision}`)}` });
    },
  };
  const invoices: Column = {
    title: stopWords('invoices'),
    width: '82px',
    sortKey: invoicesOf,
    render: stop => stopCell(invoicesOf(stop)),
  };
  const weight: Column = {
    title: t('weight'),
    width: '76px',
    isNumeric: true,
    sortKey: gramsOf,
    render: stop =>
      stopCell(
        words.weightOf([stop]),
        stop.isWeightKnown ? {} : { title: t('noWeight'), tone: 'unsent' },
      ),
  };
  const receiving: Column = {
    title: t('receives'),
    width: '128px',
    sortKey: closingOf,
    render: stop => stopCell(receivingOf(stop)),
  };
  const remark: Column = {
    title: t('remark'),
    width: opened ? '1.3fr' : '170px',
    sortKey: stop => remarkOf(stop).text,
    render: stop => stopCell(remarkOf(stop).text, remarkOf(stop)),
  };
  const hasHours = listed.some(({ windows }) => windows.length > 0);
  const hasRemarks = listed.some(stop => remarkOf(stop).text);
  const ending = [weight, ...(hasHours ? [receiving] : []), ...(hasRemarks ? [remark] : [])];
  // With both, one column gives its room to the customer's name, whose tooltip holds the same.
  const unlessCrowded = (column: Column): Column[] => (hasHours && hasRemarks ? [] : [column]);

  const columnsOfTrip = ({ stops, estimate, draft }: VehicleView): Column[] => [
    {
      title: '#',
      width: '30px',
      isNumeric: true,
      render: stop => stopCell(String(stops.indexOf(stop) + 1)),
    },
    customer,
    ...unlessCrowded(area),
    {
      title: t('arrival'),
      width: '76px',
      render: stop => stopCell(`≈ ${timeAt(estimate.visits[stops.indexOf(stop)]?.arriveAt ?? 0)}`),
    },
    ...ending,
    {
      title: t('lock'),
      width: '34px',
      render: ({ id, customerName: name }) => (
        <LockButton
          label={t('lockStop', { name })}
          tabIndex={-1}
          isLocked={draft.stops.some(stop => stop.id === id && stop.isLocked)}
          disabled={!desk.isEditable}
          onChange={isLocked => desk.lockStops([id], isLocked)}
        />
      ),
    },
  ];
  return opened ? columnsOfTrip(opened) : [customer, area, ...unlessCrowded(invoices), ...ending];
};
