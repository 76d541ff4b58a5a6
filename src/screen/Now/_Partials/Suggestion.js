import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {gap, layout} from '../../../assets/styles';
import FailureNote from '../../../components/Common/FailureNote';
import Note from '../../../components/Common/Note';
import PushButton from '../../../components/Common/PushButton';
import {findAction} from '../../../content/catalogue';
import useAttempt from '../../../hook/useAttempt';
import {selectOffer} from '../../../store/suggestion/selectors';
import {undoSetAside} from '../../../store/suggestion/decisions';
import {suggested} from '../../../store/suggestion/slice';
import NothingFits from './NothingFits';
import OfferCard from './OfferCard';

/** The Suggest button and its answer. */
export default function Suggestion({scroller}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {attempt, failure} = useAttempt();
  const {open, asked, wrapped, undo} = useSelector((state) => state.suggestion);
  const offer = useSelector((state) => open && selectOffer(state));
  const answer = useRef(null);

  useEffect(() => {
    answer.current?.measureLayout(scroller.current.getInnerViewRef(), (x, y) =>
      scroller.current?.scrollTo({y: y - gap.small, animated: false}),
    );
  }, [asked, scroller]);

  return (
    <>
      <PushButton
        kind={open ? 'outline' : 'main'}
        label={t('now.suggest')}
        onPress={() => dispatch(suggested())}
      />
      {open && (
        <View ref={answer} collapsable={false} style={layout.stack}>
          {wrapped && (
            <Note role="status" icon="repeat" text={t('now.wrapped')} />
          )}
          {undo && (
            <Note
              role="status"
              text={t('now.setAside', {
                title: findAction(undo.actionId).title,
                count: undo.rows.length,
              })}>
              <PushButton
                kind="quiet"
                label={t('now.undo')}
                onPress={() => attempt(undoSetAside())}
              />
            </Note>
          )}
          {offer ? (
            <OfferCard offer={offer} asked={asked} attempt={attempt} />
          ) : (
            <NothingFits attempt={attempt} />
          )}
          <FailureNote failure={failure} />
        </View>
      )}
    </>
  );
}
