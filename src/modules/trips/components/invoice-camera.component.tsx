import type { ReactNode } from 'react';
import { CodeCamera, type CodeCameraProps } from '../../../shared/components/code-camera.component';
import { useText } from '../../../shared/i18n/text.hook';
import { tripsText } from '../trips.locales';

export const InvoiceCamera = (props: Pick<CodeCameraProps, 'camera' | 'onScan'>): ReactNode => {
  const t = useText(tripsText);
  const refusal = { title: t('scanNeedsCamera'), hint: t('scanNeedsCameraHint') };
  return <CodeCamera format="barcode" refusal={refusal} {...props} />;
};
