import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {layout} from '../../../assets/styles';
import PushButton from '../../../components/Common/PushButton';
import useAttempt from '../../../hook/useAttempt';
import {STEPS, stepToResume} from '../../../rules/experiment';
import {selectExperimentOffers} from '../../../store/experiments/offers';
import {
  editExperiment,
  passStep,
  runExperiment,
  skipReflection,
} from '../../../store/experiments/steps';
import BreakChoice from './BreakChoice';
import Reflection from './Reflection';
import Step from './Step';

/** The four steps up to the break. */
export default function Draft({experiment}) {
  const {t} = useTranslation();
  const offers = useSelector(selectExperimentOffers);
  const {attempt, failure} = useAttempt({overlap: true});
  const [step, setStep] = useState(() => stepToResume(experiment));
  const [chosenId, setChosenId] = useState(null);
  const offer = offers.find(({action}) => action.id === chosenId) ?? offers[0];
  const place = STEPS.indexOf(step);

  const goOn = async () =>
    (await attempt(passStep(step))) && setStep(STEPS[place + 1]);
  const start = () => attempt(runExperiment(offer));
  const forward =
    step === 'break'
      ? {icon: 'play', label: t('common.start'), onPress: start}
      : {label: t('experiments.next'), onPress: goOn};

  return (
    <Step
      key={step}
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
