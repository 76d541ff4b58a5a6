import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Note from '../../../components/Common/Note';
import PushButton from '../../../components/Common/PushButton';
import {changeSettings} from '../../../store/settings/thunks';
import {decide} from '../../../store/suggestion/decisions';
import {selectWaysOut} from '../../../store/suggestion/selectors';

export default function NothingFits({attempt}) {
  const {t} = useTranslation();
  const {settings, pausedAction} = useSelector(selectWaysOut);
  return (
    <Note
      role="status"
      text={t(
        settings.length > 0
          ? `now.${settings[0]}.leavesNothing`
          : 'now.allPaused',
      )}>
      {settings.map((name) => (
        <PushButton
          key={name}
          kind="outline"
          label={t(`now.${name}.relax`)}
          onPress={() => attempt(changeSettings({[name]: false}))}
        />
      ))}
      {pausedAction && (
        <PushButton
          kind="outline"
          label={t('now.bringBack', {title: pausedAction.title})}
          onPress={() => attempt(decide({[pausedAction.id]: 'keep'}))}
        />
      )}
    </Note>
  );
}
