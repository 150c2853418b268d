import { Group, type GroupProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { Pill } from '../../../shared/ui/pill.component';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import type { VehicleView } from '../plan-view.rule';

export const WarningPills = ({
  vehicle,
  ...props
}: { vehicle: VehicleView } & GroupProps): ReactNode => {
  const warnings = useEstimateWords().warningsOf(vehicle);
  return (
    warnings.length > 0 && (
      <Group gap={4} {...props}>
        {warnings.map(({ tone, text }) => (
          <Pill key={text} tone={tone}>
            {text}
          </Pill>
        ))}
      </Group>
    )
  );
};
