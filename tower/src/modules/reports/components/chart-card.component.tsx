import { Card, Center, Text, Title } from '@mantine/core';
import type { PropsWithChildren, ReactNode } from 'react';

export const CHART_HEIGHT = 176;

interface ChartCardProps extends PropsWithChildren {
  title: string;
  /** Stands in the chart's place when there is nothing to draw. */
  whyEmpty?: string | false;
}

export const ChartCard = ({ title, whyEmpty, children }: ChartCardProps): ReactNode => (
  <Card role="figure" aria-label={title} py="sm" style={{ overflow: 'visible' }}>
    <Title order={2} fz={14} mb={6}>
      {title}
    </Title>
    {whyEmpty ? (
      <Center h={CHART_HEIGHT}>
        <Text c="dimmed" ta="center">
          {whyEmpty}
        </Text>
      </Center>
    ) : (
      children
    )}
  </Card>
);
