import { Component, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { failureKey } from '@/i18n/failure';
import { useWording } from '@/providers/WordingProvider';

import { Notice } from './Notice';

interface CrashNoticeProps {
  error: Error;
  onRetry(): void;
}

function CrashNotice({ error, onRetry }: CrashNoticeProps) {
  const { t } = useWording();
  return (
    <View role="alert" className="flex-1 bg-page">
      <Notice
        icon="alert-circle-outline"
        title={t(failureKey(error))}
        message={t('common.recordsAreSafe')}
        action={{ label: t('common.tryAgain'), onPress: onRetry }}
      />
    </View>
  );
}

interface CrashBoundaryProps extends PropsWithChildren {
  onCrash(): void;
}

/** Replaces a crashed app with a message and a way to start it again. */
export class CrashBoundary extends Component<CrashBoundaryProps, { error: Error | null }> {
  override state = { error: null };

  static getDerivedStateFromError(error: Error) {
    return { error };
  }

  override componentDidCatch() {
    this.props.onCrash();
  }

  override render() {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <CrashNotice error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
