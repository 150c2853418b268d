import type { StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { Button, Center, Group, Text } from '@mantine/core';
import { useMemo, useRef, useState, type ReactNode } from 'react';
import { IoCheckmarkDoneOutline, IoCubeOutline, IoSearchOutline } from 'react-icons/io5';
import { Link, useNavigate } from 'react-router';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { EmptyState, IconDisc } from '../../../shared/ui/empty-state.component';
import { matchingStops, StopFinder, StopRows } from '../../stops';
import type { Desk } from '../hooks/desk.hook';
import { useStopColumns } from '../hooks/stop-columns.hook';
import { areaOf } from '../plan-view.rule';
import { planText } from '../plan.locales';
import { DistrictMenu } from './district-menu.component';
import { DraftTools } from './draft-tools.component';
import { SelectionTools } from './selection-tools.component';

const searchedTextOf = (stop: StopToPlan): string[] => [
  stop.customerName,
  stop.addressText,
  areaOf(stop),
  ...stop.invoiceNumbers,
];

const NoStops = ({ desk: { opened, view } }: { desk: Desk }): ReactNode => {
  const t = useText(planText);
  const common = useText(commonText);
  if (opened)
    return <EmptyState icon={IoCubeOutline} title={t('emptyDraft')} hint={t('emptyDraftHint')} />;
  if (view.waiting.length > 0)
    return (
      <EmptyState icon={IoSearchOutline} title={common('noMatch')} hint={common('noMatchHint')} />
    );
  return (
    <EmptyState icon={IoCheckmarkDoneOutline} title={t('empty')} hint={t('emptyHint')}>
      <Button component={Link} to="/trips/import" variant="default">
        {t('importInvoices')}
      </Button>
    </EmptyState>
  );
};

/** The waiting stops, or those of the vehicle that is open. */
export const StopList = ({ desk }: { desk: Desk }): ReactNode => {
  const t = useText(planText);
  const navigate = useNavigate();
  const panel = useRef<HTMLElement>(null);
  const [typed, setTyped] = useState('');
  const { view, opened, selection } = desk;
  const found = useMemo(
    () => matchingStops(view.waiting, typed, searchedTextOf),
    [view.waiting, typed],
  );
  const columns = useStopColumns(desk);
  const stops = opened?.stops ?? found;
  const label = opened ? t('stopsOf', { name: opened.plate }) : t('waitingStops');
  const hasSelection = selection.ids.length > 0;
  const isAllDrafted = !opened && view.waiting.length === 0 && view.stops.length > 0;
  const focusList = (): void => panel.current?.querySelector<HTMLElement>('[role=grid]')?.focus();
  const selectionTools = hasSelection && <SelectionTools desk={desk} onDone={focusList} />;

  if (isAllDrafted)
    return (
      <section className="plan-panel" data-brief style={{ gridArea: 'list' }}>
        <Group gap="sm" p="sm" wrap="nowrap">
          <IconDisc icon={IoCheckmarkDoneOutline} tone="done" />
          <div>
            <Text fw={800}>{t('allDrafted')}</Text>
            <Text size="xs" c="dimmed">
              {t('allDraftedHint')}
            </Text>
          </div>
          {selectionTools}
        </Group>
      </section>
    );

  return (
    <section ref={panel} className="plan-panel" style={{ gridArea: 'list' }}>
      <Group gap="xs" px="sm" py={7} mih={44}>
        {opened && (
          <DraftTools key={opened.id} desk={desk} vehicle={opened} isBrief={hasSelection} />
        )}
        {!opened && view.waiting.length > 0 && (
          <>
            <StopFinder typed={typed} onChange={setTyped} />
            <DistrictMenu stops={view.waiting.filter(desk.isMovable)} selection={selection} />
          </>
        )}
        {selectionTools}
      </Group>
      {stops.length > 0 ? (
        <StopRows
          key={opened?.id}
          label={label}
          stops={stops}
          columns={columns}
          nameOf={stop => stop.customerName}
          selection={selection}
          isMovable={desk.isMovable}
          onOpen={({ id }) => navigate(`/deliveries/${id}`)}
          onReorder={opened && ((ids, index) => desk.move(ids, opened.id, index))}
        />
      ) : (
        <Center flex={1} mih={0} mt={opened || hasSelection ? 0 : -44}>
          <NoStops desk={desk} />
        </Center>
      )}
    </section>
  );
};
