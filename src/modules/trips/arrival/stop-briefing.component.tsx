import { periodsOnWeekday } from '@haulnote/contract/arrivals/hours.rule';
import type { Delivery } from '@haulnote/contract/deliveries/delivery.schema';
import { describeRange } from '@haulnote/presentation/arrivals/time-range.util';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../../shared/hooks/now.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout, palette, space, tones } from '../../../shared/theme';
import { Icon, type IconName } from '../../../shared/ui/icon.component';
import { Text } from '../../../shared/ui/text.component';
import { stopTapText } from './stop-tap.locales';

interface LineProps {
  icon: IconName;
  text: string;
  lines: number;
  colour?: string;
}

const Line = ({ icon, text, lines, colour = palette.text }: LineProps): ReactNode => (
  <View style={styles.line}>
    <Icon name={icon} size={18} colour={colour} />
    <Text colour={colour} numberOfLines={lines} style={layout.fill}>
      {text.replace(/\s*\n\s*/g, ' ')}
    </Text>
  </View>
);

const HoursLine = ({ window, receivingHours }: Delivery): ReactNode => {
  const t = useText(stopTapText);
  const format = useFormat();
  const now = useNow();
  const hours = window
    ? describeRange(window, format, now)
    : periodsOnWeekday(receivingHours ?? [], new Date(now).getDay())
        .map(({ from, to }) => `${from}–${to}`)
        .filter((period, index, all) => all.indexOf(period) === index)
        .join(', ');
  const hasClosed = window !== null && now > Date.parse(window.to);

  return (
    <Line
      icon="time-outline"
      text={hours ? t(hasClosed ? 'windowPassed' : 'receives', { hours }) : t('closedToday')}
      lines={2}
      colour={hasClosed || !hours ? tones.failed.ink : undefined}
    />
  );
};

/** What to know before the door, cut short so that the list stays in sight. The stop's screen has it whole. */
export const StopBriefing = ({ delivery }: { delivery: Delivery }): ReactNode => {
  const { window, receivingHours, instructions, invoices } = delivery;
  const remarks = [...new Set(invoices.map(({ remark }) => remark).filter(Boolean))].join(' · ');
  const hasHours = Boolean(window ?? receivingHours?.length);
  if (!hasHours && !instructions && !remarks) return null;

  return (
    <View>
      {hasHours && <HoursLine {...delivery} />}
      {instructions ? (
        <Line icon="information-circle-outline" text={instructions} lines={2} />
      ) : null}
      {remarks ? (
        <Line icon="document-text-outline" text={remarks} lines={instructions ? 1 : 2} />
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({ line: { flexDirection: 'row', gap: space.sm } });
