import {useTranslation} from 'react-i18next';
import useAttempt from '../../hook/useAttempt';
import {returnToNow} from '../../store/app/returnToNow';
import Copy from '../Common/Copy';
import FailureNote from '../Common/FailureNote';
import Page from '../Common/Page';
import PushButton from '../Common/PushButton';

export default function Crashed({resetErrorBoundary}) {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt();
  const goBack = async () =>
    (await attempt(returnToNow())) && resetErrorBoundary();
  return (
    <Page title={t('common.crashed.title')}>
      <Copy>{t('common.crashed.text')}</Copy>
      <FailureNote failure={failure} />
      <PushButton label={t('common.crashed.back')} onPress={goBack} />
    </Page>
  );
}
