import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Panel from '../../../components/Common/Panel';
import PurchaseNote from '../../../components/Common/PurchaseNote';
import PushButton from '../../../components/Common/PushButton';
import TestPurchaseLine from '../../../components/Common/TestPurchaseLine';
import usePurchase from '../../../hook/usePurchase';
import {selectUnlocked} from '../../../store/billing/slice';
import {SCREENS} from '../../../variables/routes';

export default function UnlockSection() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const unlocked = useSelector(selectUnlocked);
  const purchase = usePurchase();
  return (
    <Panel title={t('unlock.section')}>
      <Copy>{t(unlocked ? 'unlock.owned' : 'unlock.summary')}</Copy>
      <TestPurchaseLine />
      {!unlocked && (
        <PushButton
          kind="outline"
          label={t('unlock.open')}
          onPress={() => navigation.navigate(SCREENS.unlock)}
        />
      )}
      <PurchaseNote purchase={purchase} />
      <PushButton
        kind="quiet"
        label={t('unlock.restore')}
        busy={purchase.restoring}
        onPress={purchase.restore}
      />
    </Panel>
  );
}
