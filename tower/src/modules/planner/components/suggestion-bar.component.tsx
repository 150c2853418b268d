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
  const { taskId, offer, close } = desk.suggestion;
  const { status, loadError } = useTask(taskId);
  if (!taskId) return null;
  const planned = desk.view.vehicles.flatMap(({ stops }) => stops);
  const unweighed = planned.filter(stop => !stop.isWeightKnown).length;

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
              <Text fw={700} c={offer.leftOut.length > 0 ? 'occurrence.8' : undefined}>
                {offer.leftOut.length > 0
                  ? t('leftOut', { count: offer.leftOut.length })
                  : t('allFit')}
              </Text>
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
