import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import useBusyAttempt from '../../hook/useBusyAttempt';
import Copy from '../Common/Copy';
import FailureNote from '../Common/FailureNote';
import PushButton from '../Common/PushButton';
import TextField from '../Common/TextField';

// The libraries behind a request load only for someone who signs in.
const signIn = (typed) => async (dispatch) =>
  dispatch((await import('../../store/account/signIn')).signIn(typed));

export default function SignInForm() {
  const {t} = useTranslation();
  const {attempt, busy, failure} = useBusyAttempt();
  const [email, setEmail] = useState('');
  const [accessCode, setAccessCode] = useState('');
  const codeField = useRef(null);
  const submit = () => attempt(signIn({email, accessCode}));
  const [emailError, codeError] = ['email', 'accessCode'].map(
    (field) => failure?.key === `account.failure.${field}` && t(failure.key),
  );

  return (
    <>
      <Copy tone="muted">{t('account.why')}</Copy>
      <TextField
        label={t('account.email')}
        value={email}
        onChange={setEmail}
        error={emailError}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="next"
        onSubmitEditing={() => codeField.current.focus()}
      />
      <TextField
        ref={codeField}
        label={t('account.accessCode')}
        hint={t('account.accessCodeHint')}
        value={accessCode}
        onChange={setAccessCode}
        error={codeError}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      {!emailError && !codeError && <FailureNote failure={failure} />}
      <PushButton label={t('account.signIn')} busy={busy} onPress={submit} />
    </>
  );
}
