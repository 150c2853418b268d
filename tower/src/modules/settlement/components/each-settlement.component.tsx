import type { SettlingDriver } from '@haulnote/contract/settlement/settlement.route';
import { settle, type Settlement } from '@haulnote/contract/settlement/settlement.rule';
import type { Trip } from '@haulnote/contract/trips/trip.schema';
import { Text } from '@mantine/core';
import type { ComponentType, ReactNode } from 'react';
import { useLiveQuery } from '../../../shared/hooks/live-query.hook';
import { useText } from '../../../shared/i18n/text.hook';
import { useSession } from '../../../shared/session.context';
import { Loaded } from '../../../shared/ui/loaded.component';
import { settlementRepository } from '../settlement.repository';
import { settlingText } from '../settling.locales';

export interface DriverSettlement {
  trip: Trip;
  driver: SettlingDriver;
  settlement: Settlement;
}

/** A trip that changed hands is settled with each of its drivers apart. */
export const EachSettlement = ({
  trip,
  as: View,
}: {
  trip: Trip;
  as: ComponentType<DriverSettlement>;
}): ReactNode => {
  const t = useText(settlingText);
  const { currency } = useSession().company;
  const query = useLiveQuery(settlementRepository.drivers, { params: { id: trip.id } });
  return (
    <Loaded query={query}>
      {drivers =>
        drivers.length === 0 ? (
          <Text c="dimmed">{t('noDriver')}</Text>
        ) : (
          drivers.map(driver => (
            <View
              key={driver.id}
              trip={trip}
              driver={driver}
              settlement={settle(trip, driver.id, currency)}
            />
          ))
        )
      }
    </Loaded>
  );
};
