import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { MAX_BACKUP_BYTE_SIZE } from '../../domain/backup/backupFormat';
import { formatByteSizeRoundedUp } from '../../i18n/formatByteSizeRoundedUp';
import { createThemedStyles, getSeriesStyle } from '../../theme';

/** In the order of the chart series whose colours they take. */
const SHARE_NAMES = ['records', 'photos', 'saddleModels'];

const toPercent = fraction => `${fraction * 100}%`;

/** The size of a complete backup, drawn by kind of content against the limit for one file. */
export function SizeMeter({ inventory }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { byteSize, byteSizesByKind } = inventory;
  const isOverLimit = byteSize > MAX_BACKUP_BYTE_SIZE;
  const scaleByteSize = Math.max(byteSize, MAX_BACKUP_BYTE_SIZE);
  const limit = formatByteSizeRoundedUp(MAX_BACKUP_BYTE_SIZE);
  const shares = SHARE_NAMES.map((name, index) => ({
    name,
    byteSize: byteSizesByKind[name],
    backgroundColor: getSeriesStyle(index, SHARE_NAMES.length).color,
  })).filter(share => share.byteSize > 0);

  return (
    <Stack gap="md" style={styles.meter}>
      <Stat
        label={t('backup.overview.estimatedSize')}
        value={formatByteSizeRoundedUp(byteSize)}
        variant="display"
      />
      <Stack>
        <View aria-hidden style={styles.track}>
          {shares.map(({ name, backgroundColor, ...share }) => (
            <View
              key={name}
              style={[
                styles.share,
                { backgroundColor, width: toPercent(share.byteSize / scaleByteSize) },
              ]}
            />
          ))}
          {isOverLimit ? (
            <View style={[styles.limit, { left: toPercent(MAX_BACKUP_BYTE_SIZE / byteSize) }]} />
          ) : null}
        </View>
        <Text variant="captionStrong" color={isOverLimit ? 'warning' : 'textSecondary'}>
          {t(isOverLimit ? 'backup.overview.overLimit' : 'backup.overview.limit', { limit })}
        </Text>
      </Stack>
      <Row gap="md" isWrapping>
        {shares.map(({ name, backgroundColor, ...share }) => (
          <Row key={name}>
            <View style={[styles.swatch, { backgroundColor }]} />
            <Text variant="caption" color="textSecondary">
              {t('backup.overview.share', {
                name: t(`backup.overview.shares.${name}`),
                size: formatByteSizeRoundedUp(share.byteSize),
              })}
            </Text>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  meter: { padding: 20, paddingTop: spacing.xl },
  track: {
    flexDirection: 'row',
    gap: 2,
    height: 28,
    borderRadius: 8,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  share: { minWidth: 4, flexShrink: 1 },
  limit: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    borderLeftColor: colors.warning,
    borderLeftWidth: 3,
    backgroundColor: colors.scrim,
  },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
}));
