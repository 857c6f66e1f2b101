import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { getErrorMessage } from '../i18n';
import { spacing, useTheme } from '../theme';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

export function LoadingState() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      size="large"
      style={styles.loading}
    />
  );
}

export function ErrorState({ title, error, onRetry }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title={title ?? t('common.loadFailed')}
      message={getErrorMessage(error)}
    >
      <Button label={t('common.tryAgain')} variant="secondary" onPress={() => onRetry()} />
    </EmptyState>
  );
}

/** Says why `queries` have no data to show: one failed, is loading or found no record. */
export function QueryState({ queries }) {
  const { t } = useTranslation();
  const failedQuery = queries.find(query => query.isError);
  if (failedQuery) {
    return <ErrorState error={failedQuery.error} onRetry={failedQuery.refetch} />;
  }
  if (queries.some(query => query.isLoading)) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('common.notFoundTitle')}
      message={t('common.notFoundMessage')}
    />
  );
}

const styles = StyleSheet.create({ loading: { flexGrow: 1, padding: spacing.xxl } });
