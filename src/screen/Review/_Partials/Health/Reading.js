import {useCallback, useDeferredValue} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import Copy from '../../../../components/Common/Copy';
import FailureNote from '../../../../components/Common/FailureNote';
import HealthSettingsNote from '../../../../components/Common/HealthSettingsNote';
import Panel from '../../../../components/Common/Panel';
import useOnShow from '../../../../hook/useOnShow';
import {selectForeground} from '../../../../store/app/slice';
import {appReturned, dayTurned} from '../../../../store/events';
import {loadHealthWeek} from '../../../../store/health/nights';
import {selectHealth} from '../../../../store/health/slice';
import Week from './Week';

const mayHaveNewNights = (action, state, before) =>
  appReturned.match(action) ||
  (selectForeground(state) && dayTurned(action, state, before));

/** Reads the week on show, and stands in for it until it is there. */
export default function Reading({weekStart}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {access, failure, week: newest} = useSelector(selectHealth);
  // Both deferred, so that the rest of Review is drawn first and goes on answering taps.
  const wanted = useDeferredValue(weekStart);
  const week = useDeferredValue(newest);
  const load = useCallback(
    () => dispatch(loadHealthWeek(wanted)),
    [dispatch, wanted],
  );
  useOnShow(load, mayHaveNewNights);

  if (failure || week?.weekStart !== weekStart) {
    return (
      <Panel title={t('health.title')}>
        <FailureNote failure={failure} onRetry={load} />
        {!failure && <Copy tone="muted">{t('health.loading')}</Copy>}
      </Panel>
    );
  }
  // iOS answers a refused read with no samples.
  return week.allEmpty && !access.granted ? (
    <HealthSettingsNote text={t('health.maybeRefused')} />
  ) : (
    <Week week={week} />
  );
}
