import { urlOf } from '@haulnote/contract/core/route';
import { showPrivacyNotice } from '@haulnote/contract/privacy/notice.route';
import { privacyText } from '@haulnote/presentation/privacy/privacy.locales';
import { currentLanguage } from '@haulnote/presentation/text/translate';
import { Linking } from 'react-native';
import { useApp } from '../app.context';
import { useText } from '../i18n/text.hook';
import { showToast } from '../ui/toast.component';

/** The carrier's notice, which opens in the browser. Null until the app knows its server. */
export const usePrivacyNotice = (company?: string): { label: string; open(): void } | null => {
  const t = useText(privacyText);
  const { serverUrl } = useApp().session.connectionTo();
  if (!serverUrl) return null;
  const url =
    serverUrl + urlOf(showPrivacyNotice, { query: { company, language: currentLanguage() } });
  return {
    label: t('notice'),
    open: () => Linking.openURL(url).catch(() => showToast(t('noBrowser'), 'failed')),
  };
};
