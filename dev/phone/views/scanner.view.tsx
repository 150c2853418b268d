import type { ReactNode } from 'react';
import type { ScannerProps } from '../../../src/shared/device-views.interface';

/** Takes what a camera would read as typed text. */
export const Scanner = ({ onScan }: ScannerProps): ReactNode => (
  <input
    aria-label="Barcode"
    placeholder="Paste a barcode and press Enter"
    onKeyDown={({ key, currentTarget }) => key === 'Enter' && onScan(currentTarget.value)}
    style={{ margin: 16, padding: 16, font: '16px system-ui' }}
  />
);
