import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import PushButton from '../../../components/Common/PushButton';
import Sheet from '../../../components/Common/Sheet';
import {showList} from '../../../store/experiments/steps';

export default function UnsavedQuestion({failure, onClose}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  return (
    <Sheet
      title={t('experiments.leave.title')}
      text={t(failure.key, failure.values)}
      onClose={onClose}>
      <PushButton label={t('experiments.leave.stay')} onPress={onClose} />
      <PushButton
        kind="outline"
        label={t('experiments.leave.discard')}
        onPress={() => dispatch(showList())}
      />
    </Sheet>
  );
}
