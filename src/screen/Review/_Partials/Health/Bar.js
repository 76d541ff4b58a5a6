import {StyleSheet, View} from 'react-native';
import {chartSize} from '../../../../assets/styles/charts';
import {minutesIn} from '../../../../rules/health/parts';
import Block from './Block';
import {asPercent} from './words';

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: chartSize.seam},
});

/** A night's parts end to end. `scaleMin` minutes fill the width. */
export default function Bar({parts, scaleMin = minutesIn(parts)}) {
  return (
    <View
      aria-hidden
      style={[styles.bar, {width: asPercent(minutesIn(parts) / scaleMin)}]}>
      {parts.map(({part, minutes}) => (
        <Block key={part} part={part} style={{flex: minutes}} />
      ))}
    </View>
  );
}
