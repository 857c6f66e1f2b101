import Box from 'lucide-react-native/icons/box';
import Image from 'lucide-react-native/icons/image';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { QueryState } from '../../components/QueryState';
import { Section } from '../../components/Section';
import { Row } from '../../components/Stack';
import { Stat } from '../../components/Stat';
import { useStorageUsed } from '../../data/hooks/settings';
import { formatByteSize } from '../../i18n/format';
import { spacing } from '../../theme';

export function StorageUsed() {
  const { t } = useTranslation();
  const storageQuery = useStorageUsed();
  const usage = storageQuery.data;
  return (
    <Section title={t('settings.storage')}>
      {usage ? (
        <CardList>
          <Row style={styles.total}>
            <Stat label={t('settings.total')} value={formatByteSize(usage.totalBytes)} />
          </Row>
          <ListRow
            icon={Image}
            title={t('settings.photos')}
            value={formatByteSize(usage.photoBytes)}
          />
          <ListRow
            icon={Box}
            title={t('settings.models')}
            value={formatByteSize(usage.modelBytes)}
          />
          <ListRow
            icon={NotebookText}
            title={t('settings.records')}
            value={formatByteSize(usage.databaseBytes)}
          />
        </CardList>
      ) : (
        <QueryState queries={[storageQuery]} />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ total: { padding: spacing.lg } });
