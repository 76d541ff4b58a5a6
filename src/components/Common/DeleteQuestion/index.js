import {useTranslation} from 'react-i18next';
import useBusyAttempt from '../../../hook/useBusyAttempt';
import FailureNote from '../FailureNote';
import PushButton from '../PushButton';
import Sheet from '../Sheet';

/** Asks once before dispatching `deletion()`, and stays open to explain if that fails. */
export default function DeleteQuestion({
  title,
  text,
  confirm,
  deletion,
  onClose,
}) {
  const {t} = useTranslation();
  const {attempt, busy, failure} = useBusyAttempt();
  return (
    <Sheet title={title} text={text} onClose={onClose}>
      <FailureNote failure={failure} />
      <PushButton
        kind="outline"
        label={t('common.cancel')}
        disabled={busy}
        onPress={onClose}
      />
      <PushButton
        kind="danger"
        label={confirm}
        busy={busy}
        onPress={async () => (await attempt(deletion())) && onClose()}
      />
    </Sheet>
  );
}
