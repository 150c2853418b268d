import { Component, type ContextType, type PropsWithChildren, type ReactNode } from 'react';
import { AppContext } from '../app.context';
import { commonText } from '../i18n/common.locales';
import { useText } from '../i18n/text.hook';
import { EmptyScreen } from '../ui/empty-state.component';

const Crashed = ({ onRetry }: { onRetry(): void }): ReactNode => {
  const t = useText(commonText);
  return (
    <EmptyScreen
      icon="construct-outline"
      tone="failed"
      title={t('crashTitle')}
      hint={t('crashHint')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  );
};

export class ErrorBoundary extends Component<PropsWithChildren, { hasCrashed: boolean }> {
  static contextType = AppContext;

  state = { hasCrashed: false };

  static getDerivedStateFromError(): { hasCrashed: boolean } {
    return { hasCrashed: true };
  }

  componentDidCatch(error: unknown): void {
    (this.context as ContextType<typeof AppContext>)?.device.reportCrash({
      kind: 'screen_crashed',
      error,
    });
  }

  render(): ReactNode {
    return this.state.hasCrashed ? (
      <Crashed onRetry={() => this.setState({ hasCrashed: false })} />
    ) : (
      this.props.children
    );
  }
}
