import {StyleSheet, View} from 'react-native';
import {hasLargeText} from '../../../../assets/styles';
import Caption from './Caption';
import {asPercent, clockText} from './words';

const styles = StyleSheet.create({
  axis: {flexDirection: 'row', overflow: 'hidden'},
  // Each takes the whole row and gives it back, so that the labels set its height.
  mark: {width: '100%', marginRight: '-100%', alignItems: 'center'},
});

export default function HourAxis({marks}) {
  const shown = hasLargeText()
    ? marks
        .filter(({at}) => at > 0.2 && at < 0.8)
        .filter((_, index) => index % 2 === 0)
    : marks;
  return (
    <View aria-hidden style={styles.axis}>
      {shown.map((mark) => (
        <View
          key={mark.atMs}
          style={[styles.mark, {left: asPercent(mark.at - 0.5)}]}>
          <Caption>{clockText(mark).replace(':00 ', ' ')}</Caption>
        </View>
      ))}
    </View>
  );
}
