import CircleCheck from 'lucide-react-native/icons/circle-check';
import Pointer from 'lucide-react-native/icons/pointer';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Spline from 'lucide-react-native/icons/spline';
import SquareDashed from 'lucide-react-native/icons/square-dashed';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { ProgressBar } from '../../../components/ProgressBar';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { STAGE_NAMES } from '../../../domain/contour/detectContour';
import { createThemedStyles, useIsExpanded } from '../../../theme';
import { TrimSliders } from './TrimSliders';

/** The height of the tallest state, so that the photo stays still during a search. */
export const COMPACT_TOOLS_HEIGHT = 164;

export function AssistTools({ state, dispatch, hasContour }) {
  const { t } = useTranslation();
  const isExpanded = useIsExpanded();
  const { search, stageName, outcome, suggestion, trim } = state;
  if (search) {
    return <SearchProgress stageName={stageName ?? STAGE_NAMES[0]} />;
  }
  if (suggestion) {
    return (
      <>
        <Stack gap="xs">
          {outcome === 'notFound' ? (
            <Tip icon={Pointer} name="missed" />
          ) : (
            <Tip icon={CircleCheck} name="found" />
          )}
          <TrimSliders suggestion={suggestion} trim={trim} dispatch={dispatch} />
        </Stack>
        {isExpanded ? <Tip icon={ZoomIn} name="review" /> : null}
        {isExpanded && hasContour ? <Tip icon={Spline} name="modes" /> : null}
      </>
    );
  }
  if (outcome === 'notFound' || outcome === 'failed') {
    return (
      <Banner
        tone={outcome === 'failed' ? 'danger' : 'warning'}
        title={t(`assist.${outcome}.title`)}
        message={t(`assist.${outcome}.message`)}
      />
    );
  }
  return (
    <>
      <Tip icon={SquareDashed} name={outcome === 'cancelled' ? 'cancelled' : 'drag'} />
      <Tip icon={Pointer} name="tap" />
    </>
  );
}

function SearchProgress({ stageName }) {
  const { t } = useTranslation();
  return (
    <Stack gap="lg">
      <Tip icon={ScanLine} name="searching" message={t(`assist.stages.${stageName}`)} />
      <ProgressBar
        label={t('assist.searching.title')}
        fraction={(STAGE_NAMES.indexOf(stageName) + 1) / (STAGE_NAMES.length + 1)}
      />
    </Stack>
  );
}

/** An icon beside the title and message under the catalogue key `assist.<name>`. */
function Tip({ icon, name, message }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row gap="md" aria-live="polite" style={styles.tip}>
      <View style={styles.tile}>
        <Icon icon={icon} color="accent" size={22} />
      </View>
      <View style={styles.texts}>
        <Text variant="bodyStrong">{t(`assist.${name}.title`)}</Text>
        <Text variant="caption" color="textSecondary">
          {message ?? t(`assist.${name}.message`)}
        </Text>
      </View>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, radii, sizes }) => ({
  tip: { minHeight: 60 },
  tile: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.card,
    backgroundColor: colors.accentFill,
  },
  texts: { flex: 1 },
}));
