import { Box, Button, Group, Paper, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonText } from '../../../shared/i18n/common.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { tones } from '../../../shared/theme';
import { useTask } from '../../tasks';
import { estimateText } from '../estimate.locales';
import type { Desk } from '../hooks/desk.hook';
import { planText } from '../plan.locales';
import { BeforeAndAfter } from './before-and-after.component';
import { EstimateBasis } from './estimate-basis.component';
import { SearchProgress } from './search-progress.component';

export const SuggestionBar = ({ desk }: { desk: Desk }): ReactNode => {
  const t = useText(planText);
  const estimate = useText(estimateText);
  const common = useText(commonText);
  const { taskId, offer, reasons, close } = desk.suggestion;
  const { status, loadError } = useTask(taskId);
  if (!taskId) return null;
  const planned = desk.view.vehicles.flatMap(({ stops }) => stops);
  const unweighed = planned.filter(stop => !stop.isWeightKnown).length;
  // Stops come and go while the offer stands, so these are counted from what waits now.
  const leftOut = desk.view.waiting.filter(({ id }) => reasons.has(id)).length;
  const notSearched = desk.view.waiting.length - leftOut;

  return (
    <Paper
      component="section"
      aria-label={t('suggestion')}
      radius="lg"
      px="sm"
      py={8}
      bg={tones.action.tint}
      bd={`1px solid ${tones.action.edge}`}
    >
      <Group gap="sm" mih={62}>
        {offer ? (
          <>
            <BeforeAndAfter
              before={desk.current.totals}
              after={desk.view.totals}
              figures={['tripCount', 'stopCount', 'metres', 'seconds']}
            />
            <Box flex={1} miw={220} role="status">
              {desk.view.waiting.length === 0 && <Text fw={700}>{t('allFit')}</Text>}
              {leftOut > 0 && (
                <Text fw={700} c="occurrence.8">
                  {t('leftOut', { count: leftOut })}
                </Text>
              )}
              {notSearched > 0 && <Text fw={700}>{t('notSearched', { count: notSearched })}</Text>}
              {unweighed > 0 && (
                <Text size="xs" fw={600} c="unsent.8">
                  {t('countedAsEmpty', { count: unweighed })}
                </Text>
              )}
              <EstimateBasis stops={planned} />
            </Box>
            <Button variant="default" onClick={() => close('discarded')}>
              {t('discard')}
            </Button>
            <Button autoFocus onClick={desk.acceptSuggestion}>
              {estimate('accept')}
            </Button>
          </>
        ) : (
          <SearchProgress taskId={taskId} />
        )}
        {!offer && (loadError || status?.state === 'failed') && (
          <Button variant="default" size="xs" onClick={() => close('discarded')}>
            {common('close')}
          </Button>
        )}
      </Group>
    </Paper>
  );
};
