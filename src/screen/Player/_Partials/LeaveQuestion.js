import {useTranslation} from 'react-i18next';
import PushButton from '../../../components/Common/PushButton';
import Sheet from '../../../components/Common/Sheet';
import {endBreakEarly, resumeBreak} from '../../../store/session/thunks';

export default function LeaveQuestion({attempt, onClose}) {
  const {t} = useTranslation();
  const answer = (thunk) => {
    onClose();
    attempt(thunk);
  };
  return (
    <Sheet
      title={t('player.leave.title')}
      text={t('player.leave.text')}
      onClose={onClose}>
      <PushButton
        label={t('player.leave.stay')}
        onPress={() => answer(resumeBreak())}
      />
      <PushButton
        kind="outline"
        label={t('player.leave.end')}
        onPress={() => answer(endBreakEarly())}
      />
    </Sheet>
  );
}
