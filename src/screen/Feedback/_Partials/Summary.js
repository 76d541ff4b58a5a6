import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {gap} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import {formatClock} from '../../../rules/sessionClock';
import {selectSessionAction} from '../../../store/session/selectors';
import {WIND_DOWN_ID} from '../../../variables/enums';

const styles = StyleSheet.create({closing: {paddingVertical: gap.large}});

export default function Summary({session}) {
  const {t} = useTranslation();
  const action = useSelector(selectSessionAction);
  if (action.id === WIND_DOWN_ID && session.status === 'completed') {
    return (
      <Copy
        centred
        variant="display"
        testID="closing-line"
        style={styles.closing}>
        {action.steps.at(-1)}
      </Copy>
    );
  }
  return (
    <View>
      <Copy variant="display">{action.title}</Copy>
      <Copy tone="muted">
        {t(`feedback.summary.${session.status}`, {
          time: formatClock(session.actualSec),
        })}
      </Copy>
    </View>
  );
}
