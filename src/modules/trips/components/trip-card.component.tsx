import type { OrUnknown } from '@haulnote/contract/core/unknown-value';
import type { TripStatus, TripSummary } from '@haulnote/contract/trips/trip.schema';
import { correctionText } from '@haulnote/presentation/corrections/correction.locales';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, statusTones } from '../../../shared/theme';
import { Card } from '../../../shared/ui/card.component';
import { Icon, IconDisc, type IconName } from '../../../shared/ui/icon.component';
import { ProgressBar } from '../../../shared/ui/progress-bar.component';
import { Text } from '../../../shared/ui/text.component';
import { useProgressWords } from '../hooks/progress-words.hook';
import { TripMark } from '../notices/news-marks.component';
import { tripsText } from '../trips.locales';
import { StatusPill } from './status-pill.component';

const ICONS: Record<OrUnknown<TripStatus>, IconName> = {
  available: 'cube-outline',
  in_progress: 'navigate-outline',
  finished: 'checkmark-circle',
  cancelled: 'close-circle-outline',
  unknown: 'help-circle-outline',
};

export const TripCard = ({ trip, onPress }: { trip: TripSummary; onPress(): void }): ReactNode => {
  const t = useText(tripsText);
  const ofCorrection = useText(correctionText);
  const progress = useProgressWords(trip);
  const format = useFormat();
  const { status, deliveryCount, resolvedCount, departedCount = 0 } = trip;
  return (
    <Card
      onPress={onPress}
      tone={status === 'finished' && departedCount === 0 ? 'done' : undefined}
    >
      <View style={layout.row}>
        <IconDisc
          name={ICONS[status]}
          tone={status === 'available' ? 'action' : statusTones[status]}
        />
        <View style={layout.grow}>
          <View style={layout.wrap}>
            <Text variant="title" style={layout.shrink}>
              {trip.code}
            </Text>
            <StatusPill status={status} />
          </View>
          <Text>
            {trip.vehiclePlate} · {t('deliveries', { count: deliveryCount })}
          </Text>
          <Text variant="meta">{t('planned', { at: format.dateTime(trip.plannedStart) })}</Text>
          {trip.isEndedByOffice && <Text variant="meta">{ofCorrection('endedByOffice')}</Text>}
        </View>
        <Icon name="chevron-forward" colour={palette.decorative} />
      </View>
      <TripMark tripId={trip.id} />
      {(status === 'in_progress' || departedCount > 0) && (
        <View style={layout.stack}>
          <ProgressBar done={resolvedCount} total={deliveryCount + departedCount} />
          <Text variant="label">{progress}</Text>
        </View>
      )}
    </Card>
  );
};
