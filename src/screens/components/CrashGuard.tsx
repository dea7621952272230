import { Component, type ReactNode } from 'react';
import { logFailure } from '@/helper/log';
import { useWording } from '@/hooks/useWording';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { FailureLogButton } from './FailureLog';
import { Screen } from './layout/Screen';
import { OverlayHost } from './overlay/OverlayHost';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useWording();
  return (
    <OverlayHost>
      <Screen
        root
        title={t('common.appName')}
        footer={<Button label={t('recovery.crash.retry')} onPress={onRetry} />}
      >
        <EmptyState
          title={t('recovery.crash.title')}
          text={t('recovery.crash.text')}
        >
          <FailureLogButton />
        </EmptyState>
      </Screen>
    </OverlayHost>
  );
}

interface State {
  crashed: boolean;
}

/** Shows a way back, in place of a blank screen, when drawing throws. */
export class CrashGuard extends Component<{ children: ReactNode }, State> {
  state: State = { crashed: false };

  static getDerivedStateFromError(): State {
    return { crashed: true };
  }

  componentDidCatch(error: unknown): void {
    logFailure('draw')(error);
  }

  render(): ReactNode {
    return this.state.crashed ? (
      <CrashScreen onRetry={() => this.setState({ crashed: false })} />
    ) : (
      this.props.children
    );
  }
}
