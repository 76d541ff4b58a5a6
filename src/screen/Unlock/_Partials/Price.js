import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import Copy from '../../../components/Common/Copy';
import FailureNote from '../../../components/Common/FailureNote';
import useAttempt from '../../../hook/useAttempt';
import {readPrice} from '../../../store/billing/thunks';

/** The store's own price, in the user's currency. The app holds none. */
export default function Price() {
  const {t} = useTranslation();
  const {attempt, failure} = useAttempt();
  const [price, setPrice] = useState(null);
  const load = useCallback(
    () => attempt(async (dispatch) => setPrice(await dispatch(readPrice()))),
    [attempt],
  );
  useEffect(() => {
    load();
  }, [load]);

  return failure ? (
    <FailureNote failure={failure} onRetry={load} />
  ) : (
    <Copy variant="display" strong={price} tone={price ? 'accent' : 'muted'}>
      {price ?? t('unlock.loadingPrice')}
    </Copy>
  );
}
