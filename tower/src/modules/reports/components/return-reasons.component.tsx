import type { ReturnReason } from '@haulnote/contract/reports/report.schema';
import { Box, Group, Stack, Text, UnstyledButton } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { useFigureFormat } from '../hooks/figure-format.hook';
import type { OpensFigures } from '../reports.interface';
import { reportsText } from '../reports.locales';
import { CHART_HEIGHT, ChartCard } from './chart-card.component';

export const ReturnReasons = ({
  reasons,
  onOpen,
}: OpensFigures & { reasons: ReturnReason[] }): ReactNode => {
  const t = useText(reportsText);
  const { number } = useFormat();
  const write = useFigureFormat();
  const most = reasons[0]?.sums.returns ?? 0;
  return (
    <ChartCard title={t('reasons')} whyEmpty={most === 0 && t('noReturns')}>
      <Stack gap={0} h={CHART_HEIGHT} mx={-6} style={{ overflowY: 'auto' }}>
        {reasons.map(({ code, label, sums }) => (
          <UnstyledButton
            key={code}
            className="report-opener"
            px={6}
            py={4}
            bdrs="sm"
            onClick={() => onOpen({ figure: 'returnedValue', reason: code })}
          >
            <Group component="span" justify="space-between" wrap="nowrap" gap="xs">
              <Text span fz={13} truncate title={label}>
                {label || t('noReason')}
              </Text>
              <Text span size="xs" c="dimmed" flex="none">
                <b>{number(sums.returns)}</b> ·{' '}
                {sums.returnedCents ? write('returnedValue', sums) : t('unknownValue')}
              </Text>
            </Group>
            <Box
              component="span"
              display="block"
              h={6}
              mt={2}
              bdrs="xl"
              bg="occurrence"
              w={`${(100 * sums.returns) / most}%`}
            />
          </UnstyledButton>
        ))}
      </Stack>
    </ChartCard>
  );
};
