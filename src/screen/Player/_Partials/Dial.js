import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {layout} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import {formatClock} from '../../../rules/sessionClock';
import {
  selectBreakIsRunning,
  selectCue,
  selectRemainingSec,
} from '../../../store/session/selectors';
import Pacer from './Pacer';
import Ring from './Ring';

const styles = StyleSheet.create({
  dial: {alignSelf: 'center'},
  digits: {fontVariant: ['tabular-nums']},
});

// Text inside the ring is sized by the ring, which cannot grow with it.
const inRing = (fontSize) => ({
  fontSize,
  lineHeight: Math.round(fontSize * 1.2),
});

function Countdown({diameter}) {
  return (
    <Copy
      role="timer"
      strong
      allowFontScaling={false}
      style={[styles.digits, inRing(Math.max(26, diameter * 0.2))]}>
      {formatClock(useSelector(selectRemainingSec))}
    </Copy>
  );
}

export default function Dial({diameter, phased}) {
  const {t} = useTranslation();
  const running = useSelector(selectBreakIsRunning);
  const cue = useSelector(selectCue);
  const word = running ? cue.breath : 'paused';
  return (
    <View
      style={[layout.centre, styles.dial, {width: diameter, height: diameter}]}>
      {running && cue.breath && (
        <Pacer key={cue.startSec} cue={cue} diameter={diameter * 0.82} />
      )}
      <Ring diameter={diameter} phased={phased} />
      <Countdown diameter={diameter} />
      {word && (
        <Copy
          testID="dial-word"
          allowFontScaling={false}
          style={inRing(Math.max(14, diameter * 0.072))}>
          {t(`player.dial.${word}`)}
        </Copy>
      )}
    </View>
  );
}
