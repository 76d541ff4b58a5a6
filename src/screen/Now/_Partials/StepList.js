import {StyleSheet, View} from 'react-native';
import {gap, layout} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import {pace} from '../../../rules/pacing';
import {formatClock} from '../../../rules/sessionClock';

const styles = StyleSheet.create({
  list: {paddingBottom: gap.small},
  step: {alignItems: 'baseline'},
  time: {fontVariant: ['tabular-nums'], flexShrink: 0},
});

export default function StepList({offer}) {
  return (
    <View role="list" style={[layout.stack, styles.list]}>
      {pace(offer.action.script, offer.minutes).map(({startSec, text}) => (
        <View key={startSec} role="listitem" style={[layout.row, styles.step]}>
          <Copy variant="caption" tone="muted" style={styles.time}>
            {formatClock(startSec)}
          </Copy>
          <Copy style={layout.fill}>{text}</Copy>
        </View>
      ))}
    </View>
  );
}
