import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {hasLargeText, layout} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import FailureNote from '../../../components/Common/FailureNote';
import PushButton from '../../../components/Common/PushButton';
import {selectBreakIsRunning} from '../../../store/session/selectors';
import {
  endBreakEarly,
  pauseBreak,
  resumeBreak,
} from '../../../store/session/thunks';

export default function Controls({attempt, failure}) {
  const {t} = useTranslation();
  const running = useSelector(selectBreakIsRunning);
  const clockFailure = useSelector((state) => state.session.clockFailure);
  const width = hasLargeText() ? [layout.grow, layout.shrink] : layout.fill;
  return (
    <>
      <FailureNote failure={failure ?? clockFailure} />
      <View style={layout.row}>
        <PushButton
          label={t(running ? 'player.pause' : 'player.resume')}
          onPress={() => attempt(running ? pauseBreak() : resumeBreak())}
          style={width}
        />
        <PushButton
          kind="outline"
          label={t('player.endEarly')}
          onPress={() => attempt(endBreakEarly())}
          style={width}
        />
      </View>
      <Copy centred variant="caption">
        {t('player.safety')}
      </Copy>
    </>
  );
}
