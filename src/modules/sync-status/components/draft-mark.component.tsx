import type { ReactNode } from 'react';
import { View } from 'react-native';
import { draftText } from '../../../shared/i18n/draft.locales';
import { useText } from '../../../shared/i18n/text.hook';
import { layout } from '../../../shared/theme';
import { Pill } from '../../../shared/ui/pill.component';
import { selectStopDraft } from '../../../store/drafts/drafts.selector';
import type { DraftKey } from '../../../store/drafts/drafts.storage';
import { useAppSelector } from '../../../store/store.hook';

/** Shows that a stop, or a form, has a draft. Nothing when it has none. */
export const DraftMark = (owner: { deliveryId: string } | { draftKey: DraftKey }): ReactNode => {
  const t = useText(draftText);
  const hasDraft = useAppSelector(state =>
    'draftKey' in owner
      ? owner.draftKey in state.drafts.byKey
      : selectStopDraft(state, owner.deliveryId) !== undefined,
  );
  return (
    hasDraft && (
      <View style={layout.wrap}>
        <Pill tone="unsent" icon="create-outline" label={t('mark')} />
      </View>
    )
  );
};
