import Camera from 'lucide-react-native/icons/camera';
import Footprints from 'lucide-react-native/icons/footprints';
import Pin from 'lucide-react-native/icons/pin';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import SunMedium from 'lucide-react-native/icons/sun-medium';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardList } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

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
      <EmptyState
        icon={Rotate3d}
        title={t('saddleCapture.intro.title')}
        message={t('saddleCapture.intro.message')}
      />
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
      <Text variant="caption" color="textSecondary" isCentered>
        {t('savedModel.disclaimer')}
      </Text>
    </Screen>
  );
}
