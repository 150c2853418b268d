import type { ReactNode } from 'react';
import { useText } from '../../../shared/i18n/text.hook';
import { Button } from '../../../shared/ui/button.component';
import { Sheet } from '../../../shared/ui/sheet.component';
import { Text } from '../../../shared/ui/text.component';
import { changesWhatIsSigned } from '../draft/draft-revision.rule';
import type { NoteDraft } from '../draft/note-draft.interface';
import { stopChangeText, StopDifference, type StopChange } from '../../trips';

interface StopChangeSheetProps {
  change: StopChange;
  draft: Pick<NoteDraft, 'signature' | 'stubs' | 'isRevisionLost'>;
  onKeep(): void;
  onTake(): void;
  onClose(): void;
}

export const StopChangeSheet = ({
  change,
  draft,
  onKeep,
  onTake,
  onClose,
}: StopChangeSheetProps): ReactNode => {
  const t = useText(stopChangeText);
  const hasProof = draft.signature !== null || draft.stubs.length > 0;
  return (
    <Sheet title={t('title')} onClose={onClose}>
      <Text>{t(draft.isRevisionLost ? 'lostText' : 'text')}</Text>
      <StopDifference {...change} />
      {hasProof && changesWhatIsSigned(change.difference) ? (
        <>
          <Text>{t('proofStays')}</Text>
          <Button label={t('keepSigned')} onPress={onKeep} />
          <Button variant="outline" label={t('take')} onPress={onTake} />
        </>
      ) : (
        <>
          <Button label={t('take')} onPress={onTake} />
          <Button variant="outline" label={t('keep')} onPress={onKeep} />
        </>
      )}
    </Sheet>
  );
};
