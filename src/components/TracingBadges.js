import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import { getTracingState } from '../domain/geometry';
import { Badge } from './Badge';
import { Row } from './Stack';

const BADGE_NAMES = {
  draft: ['draft'],
  calibrated: ['calibrated'],
  aligned: ['aligned'],
  calibrated_aligned: ['calibrated', 'aligned'],
};

export function TracingBadges({ tracing, ...rowProps }) {
  const { t } = useTranslation();
  const state = getTracingState(tracing);
  const badgeProps = state === 'draft' ? {} : { tone: 'accent', icon: Check };
  return (
    <Row isWrapping gap="xs" {...rowProps}>
      {BADGE_NAMES[state].map(name => (
        <Badge key={name} label={t(`workbench.badges.${name}`)} {...badgeProps} />
      ))}
    </Row>
  );
}
