import {useSelector} from 'react-redux';
import {selectExperiment} from '../../store/experiments/slice';
import Draft from './_Partials/Draft';
import Observation from './_Partials/Observation';

export default function Experiment() {
  const experiment = useSelector(selectExperiment);
  const Steps = experiment.state === 'draft' ? Draft : Observation;
  return <Steps key={experiment.id} experiment={experiment} />;
}
