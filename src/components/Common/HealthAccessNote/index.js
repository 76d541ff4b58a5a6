import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import useAttempt from '../../../hook/useAttempt';
import useOnShow from '../../../hook/useOnShow';
import {obstacleOf} from '../../../rules/health/access';
import {checkHealthAccess} from '../../../store/health/access';
import {selectHealthAccess} from '../../../store/health/slice';
import FailureNote from '../FailureNote';
import HealthSettingsNote from '../HealthSettingsNote';
import Note from '../Note';

/** Checks health access whenever it comes into view, and says what stands in the way, if anything. */
export default function HealthAccessNote() {
  const {t} = useTranslation();
  const access = useSelector(selectHealthAccess);
  const {attempt, failure} = useAttempt();
  const check = useCallback(() => attempt(checkHealthAccess()), [attempt]);
  useOnShow(check);

  const obstacle = access && obstacleOf(access);
  if (!obstacle) {
    return <FailureNote failure={failure} onRetry={check} />;
  }
  const Line = obstacle === 'denied' ? HealthSettingsNote : Note;
  return <Line text={t(`health.obstacle.${obstacle}`)} />;
}
