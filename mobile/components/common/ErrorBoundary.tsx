import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from './Button';
import { Screen } from './Screen';
import { EmptyState } from './States';

interface Props {
  /** Of the screen inside, to offer the way back from it. */
  navigation?: { canGoBack(): boolean; goBack(): void };
  children: ReactNode;
}

function ErrorPage({ navigation, onRetry }: Pick<Props, 'navigation'> & { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <View role="alert" className="grow justify-center">
        <EmptyState icon="alert-circle-outline" title={t('crash.title')} message={t('crash.message')}>
          {navigation?.canGoBack() && <Button label={t('crash.back')} onPress={() => navigation.goBack()} />}
          <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </View>
    </Screen>
  );
}

/** Stands in for children that threw while drawing. The store, and the queue with it, live outside React. */
export class ErrorBoundary extends Component<Props, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError = () => ({ hasFailed: true });

  override render() {
    const { navigation, children } = this.props;
    if (!this.state.hasFailed) return children;
    return <ErrorPage navigation={navigation} onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
