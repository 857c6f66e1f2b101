import Check from 'lucide-react-native/icons/check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { HeroCard } from '../../components/HeroCard';
import { Icon } from '../../components/Icon';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { formatByteSize } from '../../i18n/format';
import { darkColors } from '../../theme';
import { ProgressRing } from './ProgressRing';

const RESTING_LOOKS = {
  idle: { color: 'accent', fraction: 0 },
  done: { color: 'accent', fraction: 1, icon: Check },
  cancelled: { color: 'textSecondary', fraction: 0, icon: X },
  failed: { color: 'danger', fraction: 1, icon: TriangleAlert },
};

/** The state of `job` as a ring above a `title` and `message`. `icon` replaces the state's own. */
export function JobCard({ job, title, message, icon }) {
  const { t } = useTranslation();
  const isTransferring = job.state === 'running' || job.state === 'verifying';
  return (
    <HeroCard picture={<JobRing job={job} label={title} icon={icon} />}>
      <Stack gap="xs">
        <Text role="heading" aria-live="polite" variant="title" isCentered>
          {title}
        </Text>
        {isTransferring ? (
          <Text variant="bodyStrong" isCentered isTabular>
            {t('backup.bytesDone', {
              done: formatByteSize(job.doneBytes),
              total: formatByteSize(job.totalBytes),
            })}
          </Text>
        ) : null}
        {message ? (
          <Text aria-live="polite" color="textSecondary" isCentered>
            {message}
          </Text>
        ) : null}
      </Stack>
    </HeroCard>
  );
}

function JobRing({ job, label, icon }) {
  const { t } = useTranslation();
  const look = RESTING_LOOKS[job.state];
  if (look) {
    return (
      <ProgressRing fraction={look.fraction} color={look.color}>
        <Icon icon={icon ?? look.icon} color={look.color} size={44} />
      </ProgressRing>
    );
  }
  const fraction = job.totalBytes ? job.doneBytes / job.totalBytes : 0;
  const percent = Math.floor(fraction * 100);
  return (
    <ProgressRing
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      fraction={fraction}
      color="accent"
    >
      {job.state === 'sizing' ? (
        <ActivityIndicator aria-hidden color={darkColors.accent} size="large" />
      ) : (
        <Text variant="title" isTabular maxFontSizeMultiplier={1}>
          {t('backup.percent', { percent })}
        </Text>
      )}
    </ProgressRing>
  );
}
