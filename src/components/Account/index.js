import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {findServer} from '../../../config/server';
import {selectSignedIn} from '../../store/account/slice';
import {signOut} from '../../store/account/thunks';
import Copy from '../Common/Copy';
import Note from '../Common/Note';
import Panel from '../Common/Panel';
import PushButton from '../Common/PushButton';
import SignInForm from './SignInForm';

/** Signing in and out, for Ask AI and Settings. */
export default function Account() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {problem} = findServer();
  return useSelector(selectSignedIn) ? (
    <Panel title={t('account.signedIn')}>
      <Copy tone="muted">{t('account.untilClosed')}</Copy>
      <PushButton
        kind="outline"
        label={t('account.signOut')}
        onPress={() => dispatch(signOut())}
      />
    </Panel>
  ) : (
    <Panel title={t('account.prompt')}>
      {problem ? <Note text={t(`account.${problem}`)} /> : <SignInForm />}
    </Panel>
  );
}
