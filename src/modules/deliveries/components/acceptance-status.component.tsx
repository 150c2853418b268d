import { acceptanceStageOf, type AcceptanceStage } from '@haulnote/contract/deliveries/note.rule';
import { acceptanceTones } from '@haulnote/presentation/look/state-tones';
import type { Note } from '@haulnote/contract/deliveries/note.schema';
import { termText } from '@haulnote/presentation/text/term.locales';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useNow } from '../../../shared/hooks/now.hook';
import { useFormat, useText } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { Banner } from '../../../shared/ui/banner.component';
import { Button } from '../../../shared/ui/button.component';
import { Text } from '../../../shared/ui/text.component';
import { deliveriesText } from '../deliveries.locales';
import { UnsentLinks } from './unsent-link.component';

const RESENDABLE: AcceptanceStage[] = ['sent', 'expired', 'failed', 'unavailable'];

export const AcceptanceStatus = ({
  note,
  onResend,
}: {
  note: Note;
  onResend?(): void;
}): ReactNode => {
  const t = useText(deliveriesText);
  const term = useText(termText);
  const format = useFormat();
  const stage = acceptanceStageOf(note, useNow());
  if (!stage) return null;
  const text = [term(`acceptance.${stage}`), note.acceptedAt && format.dateTime(note.acceptedAt)]
    .filter(Boolean)
    .join(' · ');
  // With no message at all, the first request was discarded before it reached the server.
  const canResend = RESENDABLE.includes(stage) || note.acceptanceMessage === null;
  return (
    <View style={layout.stack}>
      <Text variant="label">
        {t('acceptance')} · {note.acceptancePhone}
      </Text>
      <Banner
        tone={acceptanceTones[stage]}
        icon={stage === 'accepted' ? 'checkmark-done-outline' : 'paper-plane-outline'}
        text={text}
      />
      <UnsentLinks note={note} />
      {onResend && canResend && <Button variant="outline" label={t('resend')} onPress={onResend} />}
    </View>
  );
};
