import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDate, formatShortDate } from '../i18n/format';
import { spacing } from '../theme';
import { Card } from './Card';
import { ContourThumbnail } from './ContourThumbnail';
import { Icon } from './Icon';
import { Text } from './Text';

/** A horse in a list, which opens that horse. Its list renders on each keystroke and each write. */
export const HorseRow = memo(function HorseRow({ horse }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id, name, lastVisitDate, thumbnailPoints } = horse;
  const clientName = horse.clientName ?? t('horseList.noClient');
  const visitDescription = lastVisitDate
    ? t('horseList.lastVisit', { date: formatDate(lastVisitDate) })
    : t('horseList.noVisits');
  return (
    <Card
      aria-label={[name, clientName, visitDescription].join(', ')}
      onPress={() => navigation.navigate('HorseDetail', { horseId: id })}
      style={styles.card}
    >
      <ContourThumbnail points={thumbnailPoints} name={name} />
      <View style={styles.names}>
        <Text variant="heading" numberOfLines={2}>
          {name}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {clientName}
        </Text>
      </View>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.3} style={styles.date}>
        {lastVisitDate ? formatShortDate(lastVisitDate) : t('horseList.noVisits')}
      </Text>
      <Icon icon={ChevronRight} color="outline" size={18} />
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm, padding: 10 },
  names: { flex: 1, gap: 2, marginLeft: spacing.xs },
  date: { maxWidth: '24%', textAlign: 'right' },
});
