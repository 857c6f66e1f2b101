import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component } from 'react';
import { i18n } from '../i18n';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Replaces a tree that failed to render with a message, and mounts it afresh on request. */
export class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={CircleAlert}
        tone="danger"
        title={i18n.t('startup.crashTitle')}
        message={i18n.t('startup.crashMessage')}
      >
        <Button
          label={i18n.t('startup.restart')}
          onPress={() => this.setState({ hasError: false })}
        />
      </EmptyState>
    );
  }
}
