import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useDispatch, useSelector} from 'react-redux';
import {gap} from '../../assets/styles';
import {noticeDismissed} from '../../store/app/slice';
import FailureNote from '../Common/FailureNote';
import PushButton from '../Common/PushButton';

/** A failure that no screen was waiting for. It sits below the screen and covers nothing. */
export default function Notice() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const notice = useSelector((state) => state.app.notice);
  const {bottom} = useSafeAreaInsets();
  return (
    notice && (
      <View
        role="region"
        aria-label={t('common.notice')}
        style={{padding: gap.small, marginBottom: bottom}}>
        <FailureNote failure={notice}>
          <PushButton
            kind="quiet"
            label={t('common.dismiss')}
            onPress={() => dispatch(noticeDismissed())}
          />
        </FailureNote>
      </View>
    )
  );
}
