import {StyleSheet, View} from 'react-native';
import {gap} from '../../../../assets/styles';

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: gap.small,
  },
});

/** A name at the left and its figure at the right, or below when both do not fit. */
export default function Pair({children}) {
  return <View style={styles.pair}>{children}</View>;
}
