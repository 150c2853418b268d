import { describeLoad } from '@haulnote/presentation/loading/load-wording.util';
import { loadStateText } from '@haulnote/presentation/loading/load-state.locales';
import type { ReactNode } from 'react';
import { IoCubeOutline } from 'react-icons/io5';
import { useText } from '../../../shared/i18n/text.hook';
import type { Slots } from '../../../shared/module.interface';
import { Banner } from '../../../shared/ui/banner.component';

export const LoadBanner = ({ trip }: Slots['tripWarnings']): ReactNode => {
  const load = describeLoad(trip, useText(loadStateText));
  return (
    load && (
      <Banner tone={load.tone} icon={IoCubeOutline}>
        {load.text}
      </Banner>
    )
  );
};
