import { StyleSheet } from 'react-native';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

const MAX_FONT_SCALE = 1.3;

/** Right-aligned figures under `columnLabels`. Each of `rows` is `{label, figures, isStrong}`. */
export function FigureTable({ title, columnLabels, rows }) {
  const describeRow = ({ label, figures }) =>
    [title, label, ...figures.map((figure, index) => `${columnLabels[index]} ${figure}`)]
      .filter(Boolean)
      .join(', ');
  return (
    <Stack gap="xs">
      <Row aria-hidden gap="xs">
        <Cell variant="captionStrong" style={styles.label}>
          {title}
        </Cell>
        {columnLabels.map((label, index) => (
          <Cell key={index} variant="caption" color="textSecondary" style={styles.figure}>
            {label}
          </Cell>
        ))}
      </Row>
      {rows.map((row, rowIndex) => (
        <Row key={rowIndex} gap="xs" accessible aria-label={describeRow(row)}>
          <Cell variant="caption" color="textSecondary" style={styles.label}>
            {row.label}
          </Cell>
          {row.figures.map((figure, index) => (
            <Cell
              key={index}
              variant={row.isStrong ? 'heading' : 'body'}
              isTabular
              style={styles.figure}
            >
              {figure}
            </Cell>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

function Cell(props) {
  return <Text maxFontSizeMultiplier={MAX_FONT_SCALE} {...props} />;
}

const styles = StyleSheet.create({
  label: { flex: 1.35 },
  figure: { flex: 1, textAlign: 'right' },
});
