import { useNavigation } from '@react-navigation/native';
import { createContext, useContext, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { layout, palette } from '../theme';
import { AppBar } from '../ui/app-bar.component';
import { Footer } from '../ui/footer.component';
import { IconButton } from '../ui/icon-button.component';

/** The icons that every app bar carries. The navigator supplies them, since they belong to modules. */
export const BarActionsContext = createContext<ReactNode>(null);

interface ScreenProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  /** A tab has no way back, and its bar below already clears the home bar. */
  isTab?: boolean;
  actions?: ReactNode;
  footer?: ReactNode;
}

export const Screen = ({
  title,
  subtitle,
  isTab,
  actions,
  footer,
  children,
}: ScreenProps): ReactNode => {
  const t = useText(commonText);
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const barActions = useContext(BarActionsContext);
  return (
    <View style={[styles.screen, !isTab && !footer && { paddingBottom: bottom }]}>
      <AppBar
        title={title}
        subtitle={subtitle}
        left={
          !isTab && <IconButton icon="arrow-back" label={t('back')} onPress={navigation.goBack} />
        }
      >
        {barActions}
        {actions}
      </AppBar>
      <View style={layout.fill}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
};

const styles = StyleSheet.create({ screen: { flex: 1, backgroundColor: palette.page } });
