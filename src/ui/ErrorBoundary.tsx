import { Component, type ReactNode } from 'react';

import { t } from '../i18n/text';
import { Banner } from './Banner';

type Props = { children: ReactNode; fallback?: (retry: () => void) => ReactNode };

/** Keeps one part's error from taking the rest of the screen with it. */
export class ErrorBoundary extends Component<Props, { failed: boolean }> {
  state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  render(): ReactNode {
    if (!this.state.failed) return this.props.children;
    const retry = (): void => this.setState({ failed: false });
    return (
      this.props.fallback?.(retry) ?? (
        <Banner
          testID="error.part"
          tone="caution"
          icon="error-outline"
          message={t('startUp.screenFailedTitle')}
          action={{ label: t('common.retry'), run: retry }}
        />
      )
    );
  }
}
