import {useTranslation} from 'react-i18next';
import Note from '../Note';
import PushButton from '../PushButton';

/** Shows what `explain` made of an error, or nothing when there is none. */
export default function FailureNote({failure, onRetry, children}) {
  const {t} = useTranslation();
  return failure ? (
    <Note role="alert" text={t(failure.key, failure.values)}>
      {onRetry && (
        <PushButton
          kind="outline"
          label={t('common.retry')}
          onPress={onRetry}
        />
      )}
      {children}
    </Note>
  ) : null;
}
