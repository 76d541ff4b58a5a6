import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {layout} from '../../../assets/styles';
import PushButton from '../../../components/Common/PushButton';
import useAttempt from '../../../hook/useAttempt';
import {STEPS} from '../../../rules/experiment';
import {selectExperimentOffers} from '../../../store/experiments/offers';
import {
  checkStep,
  editExperiment,
  runExperiment,
  skipReflection,
} from '../../../store/experiments/steps';
import BreakChoice from './BreakChoice';
import Reflection from './Reflection';
import Step from './Step';

export default function DraftStep({
  experiment,
  step,
  setStep,
  chosenId,
  setChosenId,
}) {
  const {t} = useTranslation();
  const offers = useSelector(selectExperimentOffers);
  const {attempt, failure} = useAttempt({overlap: true});
  const offer = offers.find(({action}) => action.id === chosenId) ?? offers[0];
  const place = STEPS.indexOf(step);

  const goOn = async () =>
    (await attempt(checkStep(step))) && setStep(STEPS[place + 1]);
  const start = () => attempt(runExperiment(offer));
  const forward =
    step === 'break'
      ? {label: t('common.start'), onPress: start}
      : {label: t('experiments.next'), onPress: goOn};

  return (
    <Step
      {...{step, experiment, failure}}
      onBack={place > 0 ? () => setStep(STEPS[place - 1]) : undefined}
      renderButtons={() => (
        <>
          <PushButton
            kind="quiet"
            label={t('experiments.skip')}
            onPress={() => attempt(skipReflection(offer))}
          />
          <PushButton {...forward} style={layout.grow} />
        </>
      )}>
      {step === 'break' ? (
        <BreakChoice offers={offers} offer={offer} onChange={setChosenId} />
      ) : (
        <Reflection
          field={step}
          experiment={experiment}
          onChange={(text) => attempt(editExperiment({[step]: text}))}
        />
      )}
    </Step>
  );
}
