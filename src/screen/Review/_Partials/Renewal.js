import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import FailureNote from '../../../components/Common/FailureNote';
import Note from '../../../components/Common/Note';
import PushButton from '../../../components/Common/PushButton';
import useAttempt from '../../../hook/useAttempt';
import {selectRenewable} from '../../../store/review/selectors';
import {renewDecisions} from '../../../store/review/thunks';
import {nameDecision} from './wording';

export default function Renewal() {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt();
  const list = useSelector(selectRenewable)
    .map(([actionId, decision]) => nameDecision(t, actionId, decision))
    .join(', ');
  return list ? (
    <Note icon="repeat" text={t('review.lapsed', {list})}>
      <PushButton
        kind="outline"
        label={t('review.renew')}
        onPress={() => attempt(renewDecisions())}
      />
      <FailureNote failure={failure} />
    </Note>
  ) : null;
}
