import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import deferred from '../../../components/Common/deferred';
import FailureNote from '../../../components/Common/FailureNote';
import PushButton from '../../../components/Common/PushButton';
import useAttempt from '../../../hook/useAttempt';
import {resumePlan} from '../../../store/reminders/planPause';
import {selectPlanIsPaused} from '../../../store/reminders/slice';

const PauseQuestion = deferred(() => import('./PauseQuestion'));
const PausedNote = deferred(() => import('./PausedNote'));

function preload() {
  PauseQuestion.preload();
  PausedNote.preload();
}

export default function PlanPause() {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt({overlap: true});
  const paused = useSelector(selectPlanIsPaused);
  const [asking, setAsking] = useState(false);
  return (
    <>
      {paused && <PausedNote />}
      <PushButton
        kind="quiet"
        icon={paused ? 'bell-outline' : 'bell-sleep-outline'}
        label={t(paused ? 'reminders.plan.resume' : 'reminders.plan.pause')}
        onPressIn={preload}
        onPress={() => (paused ? attempt(resumePlan()) : setAsking(true))}
      />
      <FailureNote failure={failure} />
      {asking && (
        <PauseQuestion attempt={attempt} onClose={() => setAsking(false)} />
      )}
    </>
  );
}
