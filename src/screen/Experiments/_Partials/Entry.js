import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {layout} from '../../../assets/styles';
import ExperimentWords from '../../../components/Common/ExperimentWords';
import FailureNote from '../../../components/Common/FailureNote';
import IconButton from '../../../components/Common/IconButton';
import Panel from '../../../components/Common/Panel';
import PushButton from '../../../components/Common/PushButton';
import RowLabel from '../../../components/Common/RowLabel';
import useAttempt from '../../../hook/useAttempt';
import {momentIn} from '../../../rules/calendar';
import {isUnfinished} from '../../../rules/experiment';
import {selectZone} from '../../../store/app/slice';
import {resumeExperiment} from '../../../store/experiments/list';
import Swipe from './Swipe';

const FIELDS = ['concern', 'prediction', 'outcome', 'observation'];

export default function Entry({experiment, onDelete}) {
  const {t} = useTranslation();
  const zone = useSelector(selectZone);
  const {attempt, failure} = useAttempt();
  // A button moves with the pointer, so a swipe that began on it would end as a press.
  const [sliding, setSliding] = useState(false);
  const {id, state} = experiment;
  const title = experiment.barrier.trim() || t('experiments.untitled');
  const name = experiment.concern.trim() || title;
  const named = (key) => t('experiments.named', {control: t(key), name});
  const askToDelete = () => onDelete({id, name});

  return (
    <Swipe onSwipe={askToDelete} onSliding={setSliding}>
      <Panel testID="experiment">
        <View style={layout.row}>
          <RowLabel
            strong
            label={title}
            hint={t('experiments.dated', {
              day: momentIn(experiment.createdAt, zone).toFormat('d LLL y'),
              state: t(`experiments.states.${state}`),
            })}
          />
          <IconButton
            icon="delete-outline"
            tone="muted"
            label={named('experiments.remove.button')}
            onPress={askToDelete}
          />
        </View>
        <ExperimentWords experiment={experiment} fields={FIELDS} />
        {isUnfinished(experiment) && (
          <PushButton
            kind="outline"
            disabled={sliding}
            label={t(`experiments.resume.${state}`)}
            aria-label={named(`experiments.resume.${state}`)}
            onPress={() => attempt(resumeExperiment(id))}
          />
        )}
        <FailureNote failure={failure} />
      </Panel>
    </Swipe>
  );
}
