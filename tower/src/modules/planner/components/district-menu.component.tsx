import { groupBy } from '@haulnote/contract/core/group-by.util';
import { plainWords } from '@haulnote/contract/core/plain-words.util';
import type { StopToPlan } from '@haulnote/contract/planner/planner.schema';
import { Button, Checkbox, Group, Popover, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoChevronDown } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import type { StopSelection } from '../../stops';
import { useEstimateWords } from '../hooks/estimate-words.hook';
import { areaOf } from '../plan-view.rule';
import { planText } from '../plan.locales';

interface DistrictProps {
  stops: StopToPlan[];
  selection: StopSelection;
}

const Districts = ({ stops, selection }: DistrictProps): ReactNode => {
  const t = useText(planText);
  const words = useEstimateWords();
  return [...groupBy(stops, stop => plainWords(areaOf(stop)))]
    .sort(([a], [b]) => a.localeCompare(b))
    .map(([key, inDistrict]) => {
      const ids = inDistrict.map(({ id }) => id);
      const isWhole = ids.every(selection.has);
      return (
        <Group key={key} justify="space-between" wrap="nowrap" py={5}>
          <Checkbox
            label={areaOf(inDistrict[0] as StopToPlan) || t('noDistrict')}
            checked={isWhole}
            indeterminate={!isWhole && ids.some(selection.has)}
            onChange={() => selection.set(ids, !isWhole)}
          />
          <Text size="xs" c="dimmed" flex="none">
            {ids.length} · {words.weightOf(inDistrict)}
          </Text>
        </Group>
      );
    });
};

export const DistrictMenu = (props: DistrictProps): ReactNode => {
  const t = useText(planText);
  return (
    props.stops.some(areaOf) && (
      <Popover position="bottom-start" shadow="md" width={360} trapFocus returnFocus>
        <Popover.Target>
          <Button size="xs" variant="default" rightSection={<IoChevronDown aria-hidden />}>
            {t('byDistrict')}
          </Button>
        </Popover.Target>
        <Popover.Dropdown mah={320} py={6} style={{ overflowY: 'auto' }}>
          <Districts {...props} />
        </Popover.Dropdown>
      </Popover>
    )
  );
};
