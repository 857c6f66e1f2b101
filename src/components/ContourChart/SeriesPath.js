import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Row } from '../Stack';
import { Text } from '../Text';

/** A line in a `seriesStyle` from `getSeriesStyle`. */
export function SeriesPath({ path, seriesStyle, strokeWidth = 2.5 }) {
  return (
    <Path
      d={path}
      fill="none"
      stroke={seriesStyle.color}
      strokeDasharray={seriesStyle.dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
      strokeWidth={strokeWidth}
    />
  );
}

/** A sample of a series' line beside its label. */
export function LegendItem({ label, seriesStyle }) {
  return (
    <Row gap="sm" style={styles.item}>
      <Svg aria-hidden width={26} height={6} style={styles.sample}>
        <SeriesPath path="M2 3H24" seriesStyle={seriesStyle} />
      </Svg>
      <Text variant="captionStrong" style={styles.item}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ item: { flexShrink: 1 }, sample: { flexShrink: 0 } });
