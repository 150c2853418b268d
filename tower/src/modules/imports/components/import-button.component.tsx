import type { ReactNode } from 'react';
import { ImportLink } from '../../../shared/lists/import-link.component';

export const ImportButton = (): ReactNode => <ImportLink to="/trips/import" />;
