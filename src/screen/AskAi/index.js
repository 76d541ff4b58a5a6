import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Account from '../../components/Account';
import Copy from '../../components/Common/Copy';
import deferred from '../../components/Common/deferred';
import Note from '../../components/Common/Note';
import Page from '../../components/Common/Page';
import useLeave from '../../hook/useLeave';
import {selectAccount, selectSignedIn} from '../../store/account/slice';
import Question from './_Partials/Question';

const Exchange = deferred(() => import('./_Partials/Exchange'));

export default function AskAi() {
  const {t} = useTranslation();
  const leave = useLeave();
  const scroller = useRef(null);
  const signedIn = useSelector(selectSignedIn);
  const failure = useSelector((state) => selectAccount(state).failure);
  return (
    <Page
      title={t('now.askAi')}
      onBack={leave}
      footer={
        <Copy variant="caption" tone="muted" centred>
          {t('askAi.notForEmergencies')}
        </Copy>
      }
      scrollRef={scroller}>
      <Question />
      {failure === 'refused' && (
        <Note role="alert" text={t('askAi.failure.refused')} />
      )}
      {!signedIn && <Account />}
      <Exchange scroller={scroller} />
      {signedIn && <Account />}
    </Page>
  );
}
