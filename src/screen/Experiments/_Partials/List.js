import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FlatList, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {gap, layout} from '../../../assets/styles';
import DeleteQuestion from '../../../components/Common/DeleteQuestion';
import {removeExperiment} from '../../../store/experiments/list';
import Entry from './Entry';

const styles = StyleSheet.create({
  column: {
    ...layout.column,
    gap: gap.small,
    padding: gap.medium,
  },
  header: {marginBottom: gap.small},
});

export default function List({header, experiments, onEndReached}) {
  const {t} = useTranslation();
  const [asked, setAsked] = useState(null);
  return (
    <GestureHandlerRootView>
      <FlatList
        data={experiments}
        renderItem={({item}) => <Entry experiment={item} onDelete={setAsked} />}
        initialNumToRender={4}
        onEndReached={onEndReached}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
        contentContainerStyle={styles.column}
      />
      {asked && (
        <DeleteQuestion
          title={t('experiments.remove.title')}
          text={t('experiments.remove.text', {name: asked.name})}
          confirm={t('experiments.remove.button')}
          deletion={() => removeExperiment(asked.id)}
          onClose={() => setAsked(null)}
        />
      )}
    </GestureHandlerRootView>
  );
}
