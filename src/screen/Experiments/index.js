import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {layout} from '../../assets/styles';
import deferred from '../../components/Common/deferred';
import FailureNote from '../../components/Common/FailureNote';
import Page from '../../components/Common/Page';
import PushButton from '../../components/Common/PushButton';
import useRecords from '../../hook/useRecords';
import {beginExperiment, listExperiments} from '../../store/experiments/list';
import {selectListed} from '../../store/experiments/slice';
import Empty from './_Partials/Empty';

const PAGE_LENGTH = 30;

// The tab does not wait for the gesture library.
const List = deferred(() => import('./_Partials/List'));

export default function Experiments() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const listed = useSelector(selectListed);
  const [wanted, setWanted] = useState(PAGE_LENGTH);
  const loading = useRecords(listExperiments, wanted);
  const any = listed?.length > 0;

  const top = (
    <View style={layout.stack}>
      <PushButton
        icon="plus"
        label={t('experiments.begin')}
        onPress={() => dispatch(beginExperiment())}
      />
      <FailureNote {...loading} />
    </View>
  );
  return (
    <Page title={t('common.tabs.Experiments')} ownScroll={any}>
      {any ? (
        <List
          header={top}
          experiments={listed}
          onEndReached={() => setWanted(listed.length + PAGE_LENGTH)}
        />
      ) : (
        <>
          {top}
          {listed && <Empty />}
        </>
      )}
    </Page>
  );
}
