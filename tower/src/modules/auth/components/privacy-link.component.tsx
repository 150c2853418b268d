import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { Anchor } from '@mantine/core';
import type { ReactNode } from 'react';
import { useLanguage, useText } from '../../../shared/i18n/text.hook';
import { authRepository } from '../auth.repository';

export const PrivacyLink = (): ReactNode => (
  <Anchor href={authRepository.privacyUrlOf(useLanguage())} target="_blank" mx="auto">
    {useText(privacyText)('notice')}
  </Anchor>
);
