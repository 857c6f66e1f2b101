import Info from 'lucide-react-native/icons/info';
import PenLine from 'lucide-react-native/icons/pen-line';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { version } from '../../package.json';
import { CardList } from '../components/Card';
import { ListRow } from '../components/ListRow';
import { Screen } from '../components/Screen';
import { Section } from '../components/Section';
import { useFitterProfile } from '../data/hooks/settings';
import { StorageUsed } from './Settings/StorageUsed';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const profile = useFitterProfile().data;
  const profileDetails = [profile?.qualifications, profile?.contactDetails]
    .filter(Boolean)
    .join('\n');
  return (
    <Screen title={t('settings.title')}>
      <Section title={t('settings.letterhead')}>
        <CardList>
          <ListRow
            icon={PenLine}
            title={profile?.name || t('settings.addLetterhead')}
            subtitle={profileDetails || t('settings.contactHint')}
            onPress={() => navigation.navigate('Letterhead')}
          />
        </CardList>
      </Section>
      <StorageUsed />
      <Section title={t('settings.app')}>
        <CardList>
          <ListRow
            icon={ShieldCheck}
            title={t('about.title')}
            onPress={() => navigation.navigate('About')}
          />
          <ListRow icon={Info} title={t('settings.version')} value={version} />
        </CardList>
      </Section>
    </Screen>
  );
}
