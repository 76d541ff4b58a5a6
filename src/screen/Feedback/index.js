import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useColors} from '../../assets/styles';
import Palette from '../../components/Palette';
import usePlayerColors from '../../hook/usePlayerColors';
import {noteFeedbackShown} from '../../store/session/feedback';
import {selectMood} from '../../store/session/selectors';
import Form from './_Partials/Form';

export default function Feedback() {
  const dispatch = useDispatch();
  const mood = useSelector(selectMood);
  const usual = useColors();
  const dim = usePlayerColors(mood);
  useEffect(() => {
    dispatch(noteFeedbackShown());
  }, [dispatch]);

  // A break that dimmed the screen does not end in a flash of white.
  return (
    <Palette colors={mood === 'day' ? usual : dim}>
      <Form />
    </Palette>
  );
}
