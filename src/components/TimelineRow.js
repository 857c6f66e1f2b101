import { View } from 'react-native';
import { formatDate } from '../i18n/format';
import { createThemedStyles } from '../theme';
import { CardList } from './Card';
import { ListRow } from './ListRow';
import { SectionLabel } from './Section';
import { Row, Stack } from './Stack';
import { Text } from './Text';

/**
 * A dated `ListRow` of a newest-first list. `newerDate` is the date of the row above: the first row
 * has none and is highlighted, and a change of year adds that year's label.
 */
export function TimelineRow({ date, newerDate, ...rowProps }) {
  const styles = useStyles();
  const isLatest = newerDate === undefined;
  const year = formatDate(date, 'yyyy');
  const dateColor = isLatest ? 'text' : 'textSecondary';
  return (
    <Stack>
      {newerDate?.startsWith(year) ? null : <SectionLabel title={year} />}
      <Row>
        <View aria-hidden style={styles.date}>
          <Text variant="title" color={dateColor}>
            {formatDate(date, 'd')}
          </Text>
          <Text variant="label" color={dateColor} maxFontSizeMultiplier={1.3}>
            {formatDate(date, 'MMM')}
          </Text>
        </View>
        <CardList style={styles.card}>
          <ListRow
            leading={<View style={[styles.bar, isLatest && styles.latestBar]} />}
            {...rowProps}
          />
        </CardList>
      </Row>
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
  date: { minWidth: 52, alignItems: 'center' },
  card: { flex: 1 },
  bar: {
    alignSelf: 'stretch',
    width: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
    opacity: 0.4,
  },
  latestBar: { backgroundColor: colors.accent, opacity: 1 },
}));
