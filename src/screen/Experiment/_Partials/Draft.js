import {useState} from 'react';
import {stepToResume} from '../../../rules/experiment';
import DraftStep from './DraftStep';

/** The four steps up to the break. Each starts afresh: scrolled to its top, with no error left over. */
export default function Draft({experiment}) {
  const [step, setStep] = useState(() => stepToResume(experiment));
  const [chosenId, setChosenId] = useState(null);
  return (
    <DraftStep
      key={step}
      {...{experiment, step, setStep, chosenId, setChosenId}}
    />
  );
}
