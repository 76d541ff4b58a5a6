import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FailureNote from '../../../../components/Common/FailureNote';
import useAttempt from '../../../../hook/useAttempt';
import useOnShow from '../../../../hook/useOnShow';
import {readHeartCurve} from '../../../../store/health/nights';
import Caption from './Caption';
import HeartCurve from './HeartCurve';
import HourAxis from './HourAxis';
import Pair from './Pair';

/** Reads a night's heart rate, which can be thousands of samples, once that night is opened. */
export default function HeartRate({course: {fromMs, toMs, marks}}) {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt({overlap: true});
  const [curve, setCurve] = useState();
  const read = useCallback(
    () =>
      attempt((dispatch) =>
        dispatch(readHeartCurve({fromMs, toMs})).then(setCurve),
      ),
    [attempt, fromMs, toMs],
  );
  useOnShow(read);

  return (
    <View>
      <Pair>
        <Caption strong tone="text">
          {t('health.heartRate')}
        </Caption>
        {curve && (
          <Caption tone="text">
            {t('health.heartAverage', {average: curve.average})}
          </Caption>
        )}
        {!curve && !failure && (
          <Caption>
            {t(curve === null ? 'health.noData' : 'health.heartLoading')}
          </Caption>
        )}
      </Pair>
      {curve && (
        <>
          <Caption>{t('health.heartRange', curve)}</Caption>
          <HeartCurve curve={curve} />
          <HourAxis marks={marks} />
        </>
      )}
      <FailureNote failure={failure} onRetry={read} />
    </View>
  );
}
