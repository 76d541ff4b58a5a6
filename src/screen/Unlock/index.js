import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Copy from '../../components/Common/Copy';
import Page from '../../components/Common/Page';
import PurchaseNote from '../../components/Common/PurchaseNote';
import PushButton from '../../components/Common/PushButton';
import useLeave from '../../hook/useLeave';
import usePurchase from '../../hook/usePurchase';
import {selectUnlocked} from '../../store/billing/slice';
import Included from './_Partials/Included';
import Terms from './_Partials/Terms';

export default function Unlock() {
  const {t} = useTranslation();
  const leave = useLeave();
  const unlocked = useSelector(selectUnlocked);
  const purchase = usePurchase();
  const scroll = useRef(null);
  // The buttons stay in view, so their answer has to come into view too.
  useEffect(() => {
    scroll.current.scrollTo({y: 0, animated: false});
  }, [purchase.outcome, purchase.failure]);

  const buttons = (
    <>
      <PushButton
        label={t(unlocked ? 'unlock.continue' : 'unlock.buy')}
        busy={purchase.buying}
        onPress={unlocked ? leave : purchase.buy}
      />
      {!unlocked && (
        <PushButton
          kind="quiet"
          label={t('unlock.restore')}
          busy={purchase.restoring}
          onPress={purchase.restore}
        />
      )}
    </>
  );

  return (
    <Page
      title={t('unlock.title')}
      onBack={leave}
      scrollRef={scroll}
      footer={buttons}>
      <PurchaseNote purchase={purchase} />
      <Terms />
      <Included />
      <Copy variant="caption" tone="muted">
        {t('unlock.free')}
      </Copy>
    </Page>
  );
}
