import {useState} from 'react';
import {useSelector} from 'react-redux';
import Page from '../../components/Common/Page';
import Palette from '../../components/Palette';
import useAttempt from '../../hook/useAttempt';
import useBack from '../../hook/useBack';
import usePlayerColors from '../../hook/usePlayerColors';
import {selectMood, selectSessionAction} from '../../store/session/selectors';
import {pauseBreak} from '../../store/session/thunks';
import Backdrop from './_Partials/Backdrop';
import Controls from './_Partials/Controls';
import LeaveQuestion from './_Partials/LeaveQuestion';
import Options from './_Partials/Options';
import Stage from './_Partials/Stage';

export default function Player() {
  const {title} = useSelector(selectSessionAction);
  const colors = usePlayerColors(useSelector(selectMood));
  const {attempt, failure} = useAttempt({overlap: true});
  const [asking, setAsking] = useState(false);
  const pauseAndAsk = async () => setAsking(await attempt(pauseBreak()));
  useBack(pauseAndAsk);

  return (
    <Palette colors={colors}>
      <Backdrop>
        <Page
          bare
          title={title}
          onBack={pauseAndAsk}
          footer={<Controls attempt={attempt} failure={failure} />}>
          <Stage />
          <Options attempt={attempt} />
        </Page>
      </Backdrop>
      {asking && (
        <LeaveQuestion attempt={attempt} onClose={() => setAsking(false)} />
      )}
    </Palette>
  );
}
