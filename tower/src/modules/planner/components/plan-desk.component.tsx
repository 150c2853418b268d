import {
  MOST_STOPS_TO_PLAN,
  type DayPlan,
  type StopToPlan,
  type TripName,
} from '@haulnote/contract/planner/planner.schema';
import {
  ActionIcon,
  Anchor,
  Button,
  CloseButton,
  Text,
  Tooltip,
  VisuallyHidden,
} from '@mantine/core';
import { useDidUpdate } from '@mantine/hooks';
import { useRef, useState, type ReactNode } from 'react';
import type { IconType } from 'react-icons';
import {
  IoArrowRedoOutline,
  IoArrowUndoOutline,
  IoCheckmarkCircleOutline,
  IoOptionsOutline,
  IoSparklesOutline,
} from 'react-icons/io5';
import { Link } from 'react-router';
import { commonText } from '../../../shared/i18n/common.locales';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { Slot } from '../../../shared/slot.component';
import { Banner } from '../../../shared/ui/banner.component';
import { Page } from '../../../shared/ui/page.component';
import { useListKeys } from '../../stops';
import { estimateText } from '../estimate.locales';
import { useDesk } from '../hooks/desk.hook';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import { planText } from '../plan.locales';
import { DayPicker } from './day-picker.component';
import { PlanMap } from './plan-map.component';
import { ReleaseDialog } from './release-dialog.component';
import { SettingsDialog } from './settings-dialog.component';
import { StopList } from './stop-list.component';
import { SuggestionBar } from './suggestion-bar.component';
import { VehicleList } from './vehicle-list.component';
import './plan-desk.css';

interface PlanDeskProps {
  plan: DayPlan;
  stops: StopToPlan[];
  hasMore: boolean;
  onDayChange(day: string): void;
}

const ToolButton = ({
  label,
  icon: Icon,
  onPress,
}: {
  label: string;
  icon: IconType;
  onPress?(): void;
}): ReactNode => (
  <Tooltip label={label}>
    <ActionIcon
      variant="default"
      size="input-sm"
      aria-label={label}
      disabled={!onPress}
      onClick={onPress}
    >
      <Icon size={18} aria-hidden />
    </ActionIcon>
  </Tooltip>
);

export const PlanDesk = ({ plan, stops, hasMore, onDayChange }: PlanDeskProps): ReactNode => {
  const t = useText(planText);
  const common = useText(commonText);
  const format = useFormat();
  const words = useEstimateWords();
  const desk = useDesk(plan, stops);
  const [dialog, openDialog] = useState<'settings' | 'suggest' | 'release' | null>(null);
  const [released, setReleased] = useState<TripName[]>([]);
  const { view, editor, isEditable } = desk;
  const { tripCount, metres } = view.totals;
  const { undo, redo } = isEditable && !dialog ? editor : { undo: undefined, redo: undefined };
  const close = (): void => openDialog(null);
  useListKeys({ 'mod+Z': () => undo?.(), 'mod+shift+Z': () => redo?.() });
  const suggestButton = useRef<HTMLButtonElement>(null);
  // Accept and Discard leave with the suggestion, and the focus must not go with them.
  useDidUpdate(() => {
    if (isEditable) suggestButton.current?.focus();
  }, [isEditable]);

  const actions = (
    <>
      <ActionIcon.Group>
        <ToolButton label={t('undo')} icon={IoArrowUndoOutline} onPress={undo} />
        <ToolButton label={t('redo')} icon={IoArrowRedoOutline} onPress={redo} />
      </ActionIcon.Group>
      <ToolButton
        label={t('settings')}
        icon={IoOptionsOutline}
        onPress={isEditable ? () => openDialog('settings') : undefined}
      />
      <Button
        ref={suggestButton}
        variant={tripCount > 0 ? 'default' : 'filled'}
        leftSection={<IoSparklesOutline size={16} aria-hidden />}
        disabled={!isEditable || view.stops.length === 0 || view.vehicles.length === 0}
        onClick={() => openDialog('suggest')}
      >
        {t('suggest')}
      </Button>
      <Button
        disabled={!isEditable || tripCount === 0 || editor.unsaved.length > 0}
        onClick={() => openDialog('release')}
      >
        {t('release')}
      </Button>
    </>
  );
  const badge = (
    <>
      <DayPicker day={plan.day} onChange={onDayChange} />
      {tripCount > 0 && isEditable && (
        <Text c="dimmed">
          {t('drafts', { count: tripCount })} · {words.distance(metres)}
        </Text>
      )}
    </>
  );

  return (
    <div className="plan-page">
      <Page title={useText(estimateText)('toPlan')} badge={badge} actions={actions}>
        {hasMore && (
          <Banner tone="unsent">{t('hasMore', { most: format.number(MOST_STOPS_TO_PLAN) })}</Banner>
        )}
        {released.length > 0 && isEditable && (
          <Banner
            tone="done"
            icon={IoCheckmarkCircleOutline}
            action={
              <>
                <Slot name="releaseActions" trips={released} />
                <CloseButton
                  size="sm"
                  aria-label={common('close')}
                  onClick={() => setReleased([])}
                />
              </>
            }
          >
            <span role="status">{t('released', { count: released.length })}</span>{' '}
            <Anchor
              component={Link}
              underline="always"
              to={`/trips?from=${plan.day}&to=${plan.day}`}
            >
              {t('seeTrips')}
            </Anchor>
          </Banner>
        )}
        <SuggestionBar desk={desk} />
        <div className="plan-desk">
          <StopList desk={desk} />
          <VehicleList desk={desk} onDayChange={onDayChange} />
          <PlanMap desk={desk} />
        </div>
        <VisuallyHidden role="status">{desk.announcement}</VisuallyHidden>
        {dialog === 'settings' && <SettingsDialog plan={view} onClose={close} />}
        {dialog === 'suggest' && (
          <SettingsDialog plan={view} onSuggesting={desk.suggestion.follow} onClose={close} />
        )}
        {dialog === 'release' && (
          <ReleaseDialog
            plan={view}
            onClose={close}
            onReleased={trips => {
              setReleased(trips);
              editor.forgetHistory();
              desk.open(null);
              close();
            }}
          />
        )}
      </Page>
    </div>
  );
};
