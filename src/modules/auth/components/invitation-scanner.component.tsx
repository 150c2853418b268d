import type { ReactNode } from 'react';
import { CodeCamera, useCodeCamera } from '../../../shared/components/code-camera.component';
import { useText } from '../../../shared/i18n/text.hook';
import { Banner } from '../../../shared/ui/banner.component';
import { Footer } from '../../../shared/ui/footer.component';
import { invitationText } from '../invitation.locales';

interface InvitationScannerProps {
  /** Why the last code was not taken. */
  miss: string | null;
  onScan(text: string): void;
}

export const InvitationScanner = ({ miss, onScan }: InvitationScannerProps): ReactNode => {
  const t = useText(invitationText);
  const camera = useCodeCamera();
  const refusal = { title: t('needsCamera'), hint: t('needsCameraHint') };
  return (
    <>
      <CodeCamera camera={camera} format="qr" refusal={refusal} onScan={onScan} />
      {camera.canScan && (
        <Footer>
          <Banner
            tone={miss ? 'failed' : 'action'}
            icon="qr-code-outline"
            text={miss ?? t('scanHint')}
          />
        </Footer>
      )}
    </>
  );
};
