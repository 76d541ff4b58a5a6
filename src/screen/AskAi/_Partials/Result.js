import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {gap} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import FailureNote from '../../../components/Common/FailureNote';
import Panel from '../../../components/Common/Panel';
import Picture from '../../../components/Common/Picture';
import PushButton from '../../../components/Common/PushButton';
import useAttempt from '../../../hook/useAttempt';
import {moveFocusTo} from '../../../services/screenReader';
import {selectAccount} from '../../../store/account/slice';
import {takeOffer} from '../../../store/windDown/thunks';

/** The server's answer, or the local suggestion under that name. */
export default function Result({offer, scroller}) {
  const {t} = useTranslation();
  const {user, answer, failure} = useSelector(selectAccount);
  const starting = useAttempt();
  const heading = useRef(null);
  useEffect(() => {
    moveFocusTo(heading.current);
  }, []);
  const bringIntoView = ({nativeEvent: {layout}}) =>
    scroller.current.scrollTo({y: layout.y - gap.small, animated: false});

  return (
    <Panel testID="ai-result" onLayout={bringIntoView}>
      <Copy ref={heading} tabIndex={-1} variant="heading" level={2}>
        {t(answer ? 'askAi.suggestion' : 'askAi.localSuggestion')}
      </Copy>
      <Picture rounded kind={offer.action.kind} />
      <Copy variant="title" level={3}>
        {offer.action.title}
      </Copy>
      <Copy tone="muted">{t('common.minutes', {count: offer.minutes})}</Copy>
      <Copy>{answer ? answer.reason : t(`askAi.failure.${failure}`)}</Copy>
      <PushButton
        icon="play"
        label={t('common.start')}
        onPress={() => starting.attempt(takeOffer(offer))}
      />
      <FailureNote failure={starting.failure} />
      {answer && (
        <Copy variant="caption" tone="muted">
          {t('askAi.quotaLeft', {count: user.aiQuotaLeft})}
        </Copy>
      )}
    </Panel>
  );
}
