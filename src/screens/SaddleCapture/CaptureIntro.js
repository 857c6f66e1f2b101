import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Pin from 'lucide-react-native/icons/pin';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { OrbitIllustration } from './OrbitIllustration';

const TIP_ICONS = { stand: Pin, light: SunMedium, space: Footprints };

export function CaptureIntro({ isBusy, onStart }) {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('saddleCapture.title')}
      footer={
        <Button
          label={t('saddleCapture.intro.start')}
          icon={Camera}
          isBusy={isBusy}
          onPress={onStart}
        />
      }
    >
      <OrbitIllustration />
      <Stack>
        <Text role="heading" variant="title">
          {t('saddleCapture.intro.title')}
        </Text>
        <Text color="textSecondary">{t('saddleCapture.intro.message')}</Text>
      </Stack>
      <CardList>
        {Object.entries(TIP_ICONS).map(([tip, icon]) => (
          <ListRow
            key={tip}
            icon={icon}
            title={t(`saddleCapture.intro.${tip}Title`)}
            subtitle={t(`saddleCapture.intro.${tip}Message`)}
          />
        ))}
      </CardList>
      <Text variant="caption" color="textSecondary">
        {t('savedModel.disclaimer')}
      </Text>
    </Screen>
  );
}
