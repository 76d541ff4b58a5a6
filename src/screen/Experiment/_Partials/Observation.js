import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import Copy from '../../../components/Common/Copy';
import PushButton from '../../../components/Common/PushButton';
import TextField from '../../../components/Common/TextField';
import useAttempt from '../../../hook/useAttempt';
import {
  editExperiment,
  finishExperiment,
} from '../../../store/experiments/steps';
import {OUTCOMES} from '../../../variables/enums';
import {TEXT_LIMITS} from '../../../variables/limits';
import Step from './Step';

/** The step after the break. */
export default function Observation({experiment}) {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt({overlap: true});
  return (
    <Step
      step="observation"
      experiment={experiment}
      failure={failure}
      renderButtons={(leave) => (
        <>
          <PushButton
            kind="outline"
            label={t('experiments.later')}
            onPress={leave}
            style={layout.fill}
          />
          <PushButton
            label={t('common.save')}
            onPress={() => attempt(finishExperiment())}
            style={layout.fill}
          />
        </>
      )}>
      <View style={layout.stack}>
        <ChoiceGroup
          label={t('experiments.outcome.ask')}
          columns={OUTCOMES.length}
          options={OUTCOMES.map((value) => ({
            value,
            label: t(`experiments.outcomes.${value}`),
          }))}
          value={experiment.outcome}
          onChange={(outcome) => attempt(editExperiment({outcome}))}
        />
        <Copy variant="caption" tone="muted">
          {t('experiments.outcome.hint')}
        </Copy>
      </View>
      <TextField
        multiline
        label={t('experiments.observation.name')}
        hint={t('experiments.observation.hint')}
        limit={TEXT_LIMITS.observation}
        value={experiment.observation ?? ''}
        onChange={(observation) => attempt(editExperiment({observation}))}
      />
    </Step>
  );
}
