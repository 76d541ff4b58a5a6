import {useEffect} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {themedStyles} from '../../assets/styles';
import useForeground from '../../hook/useForeground';
import useWindDownLink from '../../hook/useWindDownLink';
import {selectReady} from '../../store/app/slice';
import {startUp} from '../../store/startUp';
import AudioHost from '../AudioHost';
import Navigation from '../Navigation';
import Crashed from './Crashed';
import Notice from './Notice';
import StartFailed from './StartFailed';

const useStyles = themedStyles((colors) => ({
  shell: {flex: 1, backgroundColor: colors.background},
}));

/** Starts the store up, then shows the app or why it could not start. */
export default function Shell() {
  const dispatch = useDispatch();
  const ready = useSelector(selectReady);
  useForeground();
  useWindDownLink();
  useEffect(() => {
    dispatch(startUp());
  }, [dispatch]);

  return (
    <View style={useStyles().shell}>
      <ErrorBoundary FallbackComponent={Crashed}>
        {ready ? <Navigation /> : <StartFailed />}
        <AudioHost />
      </ErrorBoundary>
      <Notice />
    </View>
  );
}
