import type { ReactNode } from 'react';
import { usePermission } from '../hooks/permission.hook';
import { Banner } from '../ui/banner.component';

export const NoLocation = ({ text }: { text: string }): ReactNode => {
  const { isMissing, remedy } = usePermission('location');
  return isMissing && <Banner tone="unsent" icon="location-outline" text={text} action={remedy} />;
};
