import {useTranslation} from 'react-i18next';
import PushButton from '../../../components/Common/PushButton';
import Sheet from '../../../components/Common/Sheet';
import {pausePlan} from '../../../store/reminders/planPause';
import {PLAN_PAUSE_REASONS} from '../../../variables/enums';

export default function PauseQuestion({attempt, onClose}) {
  const {t} = useTranslation();
  return (
    <Sheet
      title={t('reminders.plan.question')}
      text={t('reminders.plan.effect')}
      onClose={onClose}>
      {PLAN_PAUSE_REASONS.map((reason) => (
        <PushButton
          key={reason}
          kind="outline"
          label={t(`reminders.plan.reasons.${reason}`)}
          onPress={() => {
            attempt(pausePlan(reason));
            onClose();
          }}
        />
      ))}
      <PushButton kind="quiet" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
