import { useNavigation } from '@react-navigation/native';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import Archive from 'lucide-react-native/icons/archive';
import Box from 'lucide-react-native/icons/box';
import Users from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLastBackupTime } from '../../data/hooks/settings';
import { formatDate } from '../../i18n/format';
import { spacing } from '../../theme';

const MAX_RELATIVE_DAY_COUNT = 30;

function describeLastBackup(t, lastBackupAt, horseCount) {
  if (!lastBackupAt) {
    return t(horseCount > 0 ? 'horseList.neverBackedUp' : 'horseList.restore');
  }
  const dayCount = differenceInCalendarDays(new Date(), new Date(lastBackupAt));
  if (dayCount > MAX_RELATIVE_DAY_COUNT) {
    return formatDate(lastBackupAt);
  }
  return dayCount > 0
    ? t('horseList.backedUpDaysAgo', { count: dayCount })
    : t('horseList.backedUpToday');
}

/** The tiles that lead to Clients, Models and Backup. */
export function Shortcuts({ counts: { clientCount, horseCount } }) {
  const { t } = useTranslation();
  const lastBackupAt = useLastBackupTime().data;
  const clientDetail =
    clientCount > 0 ? t('counts.clientCount', { count: clientCount }) : t('horseList.noClients');
  return (
    <Row isWrapping style={styles.row}>
      <Shortcut
        icon={Users}
        title={t('horseList.clients')}
        detail={clientDetail}
        routeName="ClientList"
      />
      <Shortcut
        icon={Box}
        title={t('horseList.models')}
        detail={t('horseList.modelsDetail')}
        routeName="Models"
      />
      <Shortcut
        icon={Archive}
        title={t('horseList.backup')}
        detail={describeLastBackup(t, lastBackupAt, horseCount)}
        routeName="Backup"
      />
    </Row>
  );
}

function Shortcut({ icon, title, detail, routeName }) {
  const navigation = useNavigation();
  return (
    <Card
      aria-label={`${title}, ${detail}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.tile}
    >
      <Icon icon={icon} color="accent" size={22} />
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.4} style={styles.title}>
        {title}
      </Text>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
        {detail}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: { flex: 1, gap: 0, padding: spacing.md, paddingRight: spacing.xs },
  title: { marginTop: 6 },
});
