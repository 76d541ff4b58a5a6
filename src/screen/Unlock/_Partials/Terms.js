import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import Copy from '../../../components/Common/Copy';
import Panel from '../../../components/Common/Panel';
import TestPurchaseLine from '../../../components/Common/TestPurchaseLine';
import {selectUnlocked} from '../../../store/billing/slice';
import Price from './Price';

export default function Terms() {
  const {t} = useTranslation();
  return (
    <Panel>
      {useSelector(selectUnlocked) ? (
        <Copy>{t('unlock.owned')}</Copy>
      ) : (
        <>
          <Price />
          <Copy>{t('unlock.once')}</Copy>
        </>
      )}
      <Copy>{t('unlock.noAi')}</Copy>
      <TestPurchaseLine />
    </Panel>
  );
}
