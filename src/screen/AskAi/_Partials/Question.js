import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {layout} from '../../../assets/styles';
import Note from '../../../components/Common/Note';
import TextField from '../../../components/Common/TextField';
import {needsUrgentHelp} from '../../../rules/urgentHelp';
import {selectAccount} from '../../../store/account/slice';
import {editQuestion} from '../../../store/account/thunks';
import {TEXT_LIMITS} from '../../../variables/limits';

export default function Question() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {question} = useSelector(selectAccount);
  return (
    <View style={layout.stack}>
      <TextField
        multiline
        label={t('askAi.question')}
        hint={t('askAi.questionHint')}
        value={question}
        limit={TEXT_LIMITS.question}
        onChange={(text) => dispatch(editQuestion(text))}
      />
      {question !== '' && needsUrgentHelp(question) && (
        <Note role="alert" testID="urgent-help" text={t('askAi.urgentHelp')} />
      )}
    </View>
  );
}
