import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getDistinctMethods } from '../../domain/geometry';
import { formatDate } from '../../i18n/format';

/** Says why the tracings cannot be measured, and opens each one that needs work. */
export function VisualOnlyBanner({ tracings, reasons }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Banner tone="warning" title={t('geometry.visualOnly')}>
      {tracings.map(({ id, photoId, visitDate }) => {
        const date = formatDate(visitDate);
        const messages = reasons
          .filter(reason => reason.tracingId === id)
          .map(({ code }) => t(`geometry.reasons.${code}`, { date }));
        return messages.length > 0 ? (
          <Stack key={id}>
            <Text variant="caption">{messages.join(' ')}</Text>
            <Button
              label={t('compare.fixTracing', { date })}
              variant="secondary"
              isSmall
              onPress={() => navigation.navigate('Workbench', { photoId, tracingId: id })}
            />
          </Stack>
        ) : null;
      })}
    </Banner>
  );
}

export function MethodsBanner({ tracings }) {
  const { t } = useTranslation();
  const methods = getDistinctMethods(tracings);
  const methodNames = methods.map(method => t(`methods.${method}`)).join(', ');
  return methods.length > 1 ? (
    <Banner message={t('geometry.differentMethods', { methods: methodNames })} />
  ) : null;
}
