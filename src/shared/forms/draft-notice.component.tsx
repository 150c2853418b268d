import { useState, type ReactNode } from 'react';
import { draftText } from '../i18n/draft.locales';
import { useText } from '../i18n/text.hook';
import { Banner } from '../ui/banner.component';
import { ConfirmSheet } from '../ui/confirm-sheet.component';
import { showToast } from '../ui/toast.component';

/** Tells the driver that the form did not open empty, and offers to clear it. */
export const DraftNotice = ({ onClear }: { onClear(): void }): ReactNode => {
  const t = useText(draftText);
  const [isAsking, setIsAsking] = useState(false);

  const clear = (): void => {
    setIsAsking(false);
    onClear();
    showToast(t('cleared'));
  };

  return (
    <>
      <Banner
        tone="unsent"
        icon="create-outline"
        text={t('continuing')}
        action={{ label: t('clear'), onPress: () => setIsAsking(true) }}
      />
      {isAsking && (
        <ConfirmSheet
          icon="trash-outline"
          tone="failed"
          title={t('clearTitle')}
          text={t('clearText')}
          confirm={{ label: t('clearConfirm'), onPress: clear }}
          onCancel={() => setIsAsking(false)}
        />
      )}
    </>
  );
};
