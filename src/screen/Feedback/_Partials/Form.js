import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {layout} from '../../../assets/styles';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import FailureNote from '../../../components/Common/FailureNote';
import Page from '../../../components/Common/Page';
import PushButton from '../../../components/Common/PushButton';
import Sheet from '../../../components/Common/Sheet';
import TextField from '../../../components/Common/TextField';
import useAttempt from '../../../hook/useAttempt';
import useBack from '../../../hook/useBack';
import {giveFeedback, skipFeedback} from '../../../store/session/feedback';
import {selectSession} from '../../../store/session/selectors';
import {EARLY_REASONS, FEELINGS} from '../../../variables/enums';
import {TEXT_LIMITS} from '../../../variables/limits';
import Summary from './Summary';

export default function Form() {
  const {t} = useTranslation();
  const session = useSelector(selectSession);
  const {attempt, failure} = useAttempt();
  const [chosenFeeling, setFeeling] = useState(null);
  const [earlyReason, setEarlyReason] = useState(null);
  const [note, setNote] = useState('');
  const [asking, setAsking] = useState(false);

  const hasNote = note.trim() !== '';
  const feeling = chosenFeeling ?? (earlyReason || hasNote ? 'unclear' : null);
  const skip = () => attempt(skipFeedback());
  const options = (values, group) =>
    values.map((value) => ({value, label: t(`common.${group}.${value}`)}));
  useBack(() => (feeling ? setAsking(true) : skip()));

  return (
    <Page
      title={t(`feedback.title.${session.status}`)}
      footer={
        <>
          <FailureNote failure={failure} />
          <View style={layout.row}>
            <PushButton
              kind="outline"
              label={t('feedback.skip')}
              onPress={skip}
              style={layout.fill}
            />
            <PushButton
              label={t('common.save')}
              onPress={() =>
                attempt(giveFeedback({feeling, earlyReason, note}))
              }
              style={layout.fill}
            />
          </View>
        </>
      }>
      <Summary session={session} />
      <ChoiceGroup
        label={t('feedback.feeling')}
        columns={2}
        options={options(FEELINGS, 'feelings')}
        value={feeling}
        onChange={setFeeling}
      />
      {session.status === 'endedEarly' && (
        <ChoiceGroup
          label={t('feedback.reason')}
          columns={2}
          options={options(EARLY_REASONS, 'earlyReasons')}
          value={earlyReason}
          onChange={(reason) =>
            setEarlyReason(reason === earlyReason ? null : reason)
          }
        />
      )}
      <TextField
        multiline
        label={t('feedback.note')}
        hint={t('feedback.noteHint')}
        limit={TEXT_LIMITS.note}
        value={note}
        onChange={setNote}
      />
      {asking && (
        <Sheet
          title={t('feedback.leave.title')}
          onClose={() => setAsking(false)}>
          <PushButton
            label={t('feedback.leave.stay')}
            onPress={() => setAsking(false)}
          />
          <PushButton
            kind="outline"
            label={t('feedback.leave.discard')}
            onPress={skip}
          />
        </Sheet>
      )}
    </Page>
  );
}
