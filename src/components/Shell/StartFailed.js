import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {startUp} from '../../store/startUp';
import FailureNote from '../Common/FailureNote';
import Page from '../Common/Page';

export default function StartFailed() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const failure = useSelector((state) => state.app.startFailure);
  return (
    failure && (
      <Page title={t('common.appName')}>
        <FailureNote failure={failure} onRetry={() => dispatch(startUp())} />
      </Page>
    )
  );
}
