import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Provider } from 'react-redux';
import { SignInScreen } from '../modules/auth/screens/sign-in/sign-in.screen';
import { useApp } from '../shared/app.context';
import { commonText } from '../shared/i18n/common.locales';
import { useText } from '../shared/i18n/text.hook';
import { layout } from '../shared/theme';
import { EmptyScreen } from '../shared/ui/empty-state.component';
import { Logo } from '../shared/ui/logo.component';
import { MainNavigator } from './main.navigator';

export const RootNavigator = (): ReactNode => {
  const t = useText(commonText);
  const { phase, workspace, session } = useApp();

  if (workspace) {
    return (
      <Provider store={workspace.store}>
        <MainNavigator />
      </Provider>
    );
  }
  if (phase === 'launching') {
    return (
      <View role="progressbar" aria-label={t('loading')} style={[layout.fill, layout.centred]}>
        <Logo size={96} />
      </View>
    );
  }
  if (phase === 'unreadable') {
    return (
      <EmptyScreen
        icon="file-tray-full-outline"
        tone="failed"
        title={t('unreadableTitle')}
        hint={t('unreadableHint')}
        action={{ label: t('retry'), onPress: session.launch }}
      />
    );
  }
  return <SignInScreen />;
};
