import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Row, Stack } from '../../components/Stack';
import { Stat } from '../../components/Stat';
import { Text } from '../../components/Text';
import { useHorseTracings } from '../../data/hooks/tracings';
import { findEarlierPair } from '../../domain/visitMedia';
import { formatDate } from '../../i18n/format';

const MAX_TITLE_LENGTH = 40;

/** The visit's saddle and, once it has a tracing with an earlier one, the way to compare them. */
export function VisitHero({ visit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { horseId, saddleSize, treeWidth } = visit;
  const pair = findEarlierPair(useHorseTracings(horseId).data ?? [], visit.id);
  const saddleName = `${visit.saddleMake} ${visit.saddleModel}`.trim();
  const hasFigures = saddleSize !== '' || treeWidth !== '';
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="caption" color="textSecondary">
          {t('visit.saddle')}
        </Text>
        {saddleName ? (
          <Text variant={saddleName.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}>
            {saddleName}
          </Text>
        ) : null}
        {saddleName || hasFigures ? null : <Text variant="heading">{t('visit.noSaddle')}</Text>}
      </Stack>
      {hasFigures ? (
        <Row gap="md" isWrapping>
          {saddleSize ? <Stat label={t('visitForm.saddleSize')} value={saddleSize} /> : null}
          {treeWidth ? <Stat label={t('visitForm.treeWidth')} value={treeWidth} /> : null}
        </Row>
      ) : null}
      {pair ? (
        <Button
          label={t('visit.compareWith', { date: formatDate(pair[0].visitDate) })}
          onPress={() =>
            navigation.navigate('Compare', { horseId, tracingIds: pair.map(({ id }) => id) })
          }
        />
      ) : null}
    </HeroCard>
  );
}
