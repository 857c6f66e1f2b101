import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Stack';

/** Footer buttons side by side, which wrap onto rows of their own when their labels do not fit. */
export function ActionRow({ children }) {
  return (
    <Row isWrapping>
      {Children.map(children, child => (child ? <View style={styles.cell}>{child}</View> : null))}
    </Row>
  );
}

const styles = StyleSheet.create({ cell: { flexGrow: 1, maxWidth: '100%' } });
