import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Note from '../../../components/Common/Note';
import PushButton from '../../../components/Common/PushButton';
import {changeSettings} from '../../../store/settings/thunks';
import {selectWatchBreaksUncounted} from '../../../store/watch/slice';

export default function WatchNote() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const uncounted = useSelector(selectWatchBreaksUncounted);
  return uncounted ? (
    <Note icon="watch" text={t('watch.off')}>
      <PushButton
        kind="outline"
        label={t('watch.turnOn')}
        onPress={() => dispatch(changeSettings({syncBreaks: true}))}
      />
    </Note>
  ) : null;
}
