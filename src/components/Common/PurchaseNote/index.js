import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {purchaseNews} from '../../../rules/purchase';
import {
  selectPaymentPending,
  selectUnlocked,
} from '../../../store/billing/slice';
import FailureNote from '../FailureNote';
import Note from '../Note';

/** How the last purchase or restore went, given what `usePurchase` returns. */
export default function PurchaseNote({purchase: {outcome, failure}}) {
  const {t} = useTranslation();
  const unlocked = useSelector(selectUnlocked);
  const pending = useSelector(selectPaymentPending);
  const news = purchaseNews({unlocked, pending, outcome});
  if (failure) {
    return <FailureNote failure={failure} />;
  }
  return (
    news && (
      <Note
        role="status"
        icon={unlocked ? 'check-circle-outline' : undefined}
        text={t(`unlock.news.${news}`)}
      />
    )
  );
}
