import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {gap, hasLargeText} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import {WIND_DOWN_PHASES} from '../../../variables/enums';

const styles = StyleSheet.create({
  frame: {gap: gap.tight},
  roomy: {paddingVertical: gap.medium},
  corner: {position: 'absolute', width: '30%'},
  close: {top: 0, right: 0, textAlign: 'right'},
  release: {bottom: 0, right: 0, textAlign: 'right'},
  breathe: {bottom: 0, left: 0},
  turn: {top: 0, left: 0},
});

/** Names each quarter of the ring from its corner. With large text there is room for the current one only. */
export default function PhaseNames({current, roomy, children}) {
  const {t} = useTranslation();
  const around = !hasLargeText();
  return (
    <View style={[styles.frame, roomy && styles.roomy]}>
      {children}
      {(around ? WIND_DOWN_PHASES : [current]).map((phase) => (
        <Copy
          key={phase}
          variant="caption"
          centred={!around}
          style={around && [styles.corner, styles[phase]]}
          {...(phase === current
            ? {strong: true, testID: 'phase'}
            : {tone: 'muted', 'aria-hidden': true})}>
          {t(`windDown.phases.${phase}`)}
        </Copy>
      ))}
    </View>
  );
}
