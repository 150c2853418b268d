import type { ReactNode } from 'react';
import type { ScannerProps } from '../../../src/shared/device-views.interface';

/** Takes what a camera would read as typed text. */
export const Scanner = ({ format, onScan }: ScannerProps): ReactNode => (
  <input
    aria-label={format === 'qr' ? 'QR code' : 'Barcode'}
    placeholder={`Paste a ${format === 'qr' ? 'link' : 'barcode'} and press Enter`}
    onKeyDown={({ key, currentTarget }) => key === 'Enter' && onScan(currentTarget.value)}
    style={{ margin: 16, padding: 16, font: '16px system-ui' }}
  />
);
