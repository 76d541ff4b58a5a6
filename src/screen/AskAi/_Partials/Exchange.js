import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Note from '../../../components/Common/Note';
import Panel from '../../../components/Common/Panel';
import PushButton from '../../../components/Common/PushButton';
import useOffline from '../../../hook/useOffline';
import useSettled from '../../../hook/useSettled';
import {
  selectPayload,
  selectResultOffer,
} from '../../../store/account/selectors';
import {sendPayload} from '../../../store/account/send';
import {selectAccount} from '../../../store/account/slice';
import Payload from './Payload';
import Result from './Result';

const TYPING_PAUSE_MS = 400;

/** The preview, Send, and what came back. An edit withdraws the preview until the typing pauses. */
export default function Exchange({scroller}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const offline = useOffline();
  const {user, question, sending, failure} = useSelector(selectAccount);
  const settled = useSettled(question, TYPING_PAUSE_MS);
  const payload = useSelector((state) => settled && selectPayload(state));
  const offer = useSelector(selectResultOffer);
  const hindrance = offline ? 'offline' : failure === 'limit' && failure;
  const send = () => {
    Keyboard.dismiss();
    dispatch(sendPayload(payload));
  };

  return (
    <>
      <Panel title={t('askAi.preview')}>
        {payload ? (
          <Payload payload={payload} />
        ) : (
          <Copy tone="muted">{t('askAi.noPreview')}</Copy>
        )}
        <Copy variant="caption" tone="muted">
          {t('askAi.nothingElse')}
        </Copy>
        {user && hindrance ? (
          <Note role="alert" text={t(`askAi.failure.${hindrance}`)} />
        ) : null}
        {user && (
          <PushButton
            kind={offer ? 'outline' : 'main'}
            label={t('askAi.send')}
            disabled={!payload}
            busy={sending}
            onPress={send}
          />
        )}
      </Panel>
      {offer && <Result offer={offer} scroller={scroller} />}
    </>
  );
}
