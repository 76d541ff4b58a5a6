import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {gap} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import {textScale} from '../../../services/textSize';
import {selectUnlocked} from '../../../store/billing/slice';
import {selectCue, selectPlan} from '../../../store/session/selectors';
import Dial from './Dial';
import PhaseNames from './PhaseNames';

const RING = {least: 104, most: 250};
// What the rest of the player needs of the screen's height, at the usual text size.
const OTHER_HEIGHT = {free: 440, withSounds: 494};

const styles = StyleSheet.create({
  stage: {flexGrow: 1, justifyContent: 'space-evenly', gap: gap.small},
  // Room for the longer steps, so that the ring holds still as they change.
  words: {gap: gap.tight, minHeight: 100},
  largerWords: {minHeight: 150},
});

/** The ring and the step. When room is short the ring gives way, since the words matter more. */
function Stage() {
  const {t} = useTranslation();
  const plan = useSelector(selectPlan);
  const stepIndex = useSelector((state) => selectCue(state)?.stepIndex);
  const {top, bottom} = useSafeAreaInsets();
  const others =
    OTHER_HEIGHT[useSelector(selectUnlocked) ? 'withSounds' : 'free'];
  const room =
    useWindowDimensions().height - top - bottom - others * textScale();
  const roomy = room >= RING.most;
  const {text, phase} = plan[stepIndex];
  const dial = (
    <Dial
      diameter={Math.max(RING.least, Math.min(RING.most, room))}
      phased={Boolean(phase)}
    />
  );

  return (
    <View style={styles.stage}>
      {phase ? (
        <PhaseNames current={phase} roomy={roomy}>
          {dial}
        </PhaseNames>
      ) : (
        dial
      )}
      <View style={[styles.words, roomy && styles.largerWords]}>
        <Copy centred variant="caption" tone="muted">
          {t('player.place', {number: stepIndex + 1, total: plan.length})}
        </Copy>
        <StepText text={text} variant={roomy ? 'display' : 'lead'} />
      </View>
    </View>
  );
}

function StepText({text, variant}) {
  // The voice already reads each step, so the screen reader must not.
  const spoken = useSelector(
    (state) => state.session.current?.guidance === 'voice',
  );
  return (
    <View aria-live={spoken ? 'off' : 'polite'} collapsable={false}>
      <Copy centred testID="step-text" variant={variant}>
        {text}
      </Copy>
    </View>
  );
}

export default memo(Stage);
