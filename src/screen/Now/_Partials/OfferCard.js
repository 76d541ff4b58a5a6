import {useNavigation} from '@react-navigation/native';
import {memo, useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useDispatch} from 'react-redux';
import {gap, layout} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import Disclosure from '../../../components/Common/Disclosure';
import FailureNote from '../../../components/Common/FailureNote';
import Panel from '../../../components/Common/Panel';
import Picture from '../../../components/Common/Picture';
import PushButton from '../../../components/Common/PushButton';
import useAttempt from '../../../hook/useAttempt';
import {moveFocusTo} from '../../../services/screenReader';
import {setAside} from '../../../store/suggestion/decisions';
import {showAnother} from '../../../store/suggestion/thunks';
import {takeOffer} from '../../../store/windDown/thunks';
import {WIND_DOWN_ID} from '../../../variables/enums';
import {SCREENS} from '../../../variables/routes';
import OfferFacts from './OfferFacts';
import StepList from './StepList';

const styles = StyleSheet.create({
  card: {padding: 0, gap: 0, overflow: 'hidden'},
  words: {
    gap: gap.tight,
    paddingHorizontal: gap.medium,
    paddingTop: gap.small,
    paddingBottom: gap.tight,
  },
  others: {columnGap: 0, justifyContent: 'space-around'},
});

/** `asked` counts the user's requests. Each one moves focus here; a changed input does not. */
function OfferCard({offer, asked, attempt}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  // Apart from `attempt`, which ignores taps while it stores a decision.
  const starting = useAttempt();
  const title = useRef(null);
  const {action} = offer;
  useEffect(() => {
    moveFocusTo(title.current);
  }, [asked]);

  return (
    <>
      <Panel style={styles.card}>
        <Picture kind={action.id === WIND_DOWN_ID ? 'windDown' : action.kind} />
        <View style={styles.words}>
          <Copy
            ref={title}
            tabIndex={-1}
            testID="action-title"
            variant="title"
            level={2}>
            {action.title}
          </Copy>
          <OfferFacts offer={offer} />
          <Disclosure label={t('now.steps')}>
            <StepList offer={offer} />
          </Disclosure>
        </View>
        <PushButton
          radius={0}
          icon="play"
          label={t('common.start')}
          onPress={() => starting.attempt(takeOffer(offer))}
        />
      </Panel>
      <FailureNote failure={starting.failure} />
      <View style={[layout.wrap, styles.others]}>
        <PushButton
          kind="quiet"
          label={t('now.another')}
          onPress={() => dispatch(showAnother())}
        />
        <PushButton
          kind="quiet"
          label={t('now.notThisWeek')}
          onPress={() => attempt(setAside(action.id))}
        />
        <PushButton
          kind="quiet"
          label={t('now.askAi')}
          onPress={() => navigation.navigate(SCREENS.askAi)}
        />
      </View>
    </>
  );
}

export default memo(OfferCard);
