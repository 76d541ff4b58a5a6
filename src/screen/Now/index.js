import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch} from 'react-redux';
import {layout} from '../../assets/styles';
import Page from '../../components/Common/Page';
import PushButton from '../../components/Common/PushButton';
import {WindDown} from '../../components/Navigation/screens';
import {openWindDown} from '../../store/windDown/thunks';
import Inputs from './_Partials/Inputs';
import PlanPause from './_Partials/PlanPause';
import Suggestion from './_Partials/Suggestion';

export default function Now() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const scroller = useRef(null);
  return (
    <Page title={t('now.title')} scrollRef={scroller}>
      <Inputs />
      <Suggestion scroller={scroller} />
      <View style={layout.stack}>
        <PushButton
          kind="outline"
          icon="weather-sunset-down"
          label={t('now.windDown')}
          onPressIn={WindDown.preload}
          onPress={() => dispatch(openWindDown())}
        />
        <PlanPause />
      </View>
    </Page>
  );
}
