import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { sizes, spacing, useIsExpanded } from '../../theme';
import { ReportActions } from './ReportActions';
import { ReportPages } from './ReportPages';

function SkippedPhotosBanner({ count }) {
  const { t } = useTranslation();
  return count > 0 ? (
    <Banner tone="warning" message={t('reportPreview.skippedPhotos', { count })} />
  ) : null;
}

function SidePanel({ file }) {
  const { t } = useTranslation();
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <Card>
        <Text variant="bodyStrong">{file.fileName}</Text>
        <Text variant="caption" color="textSecondary">
          {t('reportPreview.pageCount', { count: file.pageCount })}
        </Text>
      </Card>
      <SkippedPhotosBanner count={file.skippedPhotoCount} />
      <ReportActions file={file} />
    </ScrollView>
  );
}

/** The screen for a generated `file`. Its pages stay mounted when the width changes. */
export function ReportViewer({ file, ...screenProps }) {
  const isExpanded = useIsExpanded();
  const insets = useSafeAreaInsets();
  const expandedStyle = [styles.expanded, { paddingBottom: insets.bottom + spacing.lg }];
  const footer = isExpanded ? null : <ReportActions file={file} />;
  return (
    <Screen {...screenProps} isWide isScrollable={false} footer={footer}>
      <View style={isExpanded ? expandedStyle : styles.compact}>
        {isExpanded ? null : <SkippedPhotosBanner count={file.skippedPhotoCount} />}
        <ReportPages file={file} />
        {isExpanded ? <SidePanel file={file} /> : null}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  compact: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  expanded: { flex: 1, flexDirection: 'row', paddingLeft: spacing.lg, paddingTop: spacing.xs },
  panel: { flexGrow: 0, width: sizes.sidePanel, maxWidth: '40%' },
  panelContent: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xl },
});
