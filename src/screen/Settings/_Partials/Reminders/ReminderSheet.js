import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import PushButton from '../../../../components/Common/PushButton';
import Sheet from '../../../../components/Common/Sheet';
import {WORKDAYS} from '../../../../rules/reminders/limits';
import {WIND_DOWN_ID} from '../../../../variables/enums';
import ActionChoice from './ActionChoice';
import ReminderForm from './ReminderForm';

const draftFor = ({id, title}) => ({
  actionId: id,
  title,
  enabled: true,
  time: id === WIND_DOWN_ID ? '17:30' : '11:00',
  weekdays: WORKDAYS,
});

/** Changes a `stored` reminder. Given an empty one, it first asks for the action. */
export default function ReminderSheet({stored, onClose}) {
  const {t} = useTranslation();
  const [draft, setDraft] = useState(stored);
  return (
    <Sheet title={draft.title ?? t('reminders.choose')} onClose={onClose}>
      {draft.actionId ? (
        <ReminderForm
          draft={draft}
          removable={Boolean(stored.actionId)}
          onChange={(fields) => setDraft({...draft, ...fields})}
          onDone={onClose}
        />
      ) : (
        <ActionChoice onChoose={(action) => setDraft(draftFor(action))} />
      )}
      <PushButton kind="quiet" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
