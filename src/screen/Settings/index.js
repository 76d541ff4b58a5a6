import {useTranslation} from 'react-i18next';
import BelowTheFold from '../../components/Common/BelowTheFold';
import Copy from '../../components/Common/Copy';
import Page from '../../components/Common/Page';
import AccountSection from './_Partials/AccountSection';
import DataSection from './_Partials/DataSection';
import GuidanceSection from './_Partials/GuidanceSection';
import HealthSection from './_Partials/HealthSection';
import RemindersSection from './_Partials/RemindersSection';
import UnlockSection from './_Partials/UnlockSection';
import WatchSection from './_Partials/WatchSection';

export default function Settings() {
  const {t} = useTranslation();
  return (
    <Page title={t('common.tabs.Settings')}>
      <RemindersSection />
      <GuidanceSection />
      <BelowTheFold>
        <WatchSection />
        <HealthSection />
        <AccountSection />
        <UnlockSection />
        <DataSection />
        <Copy variant="caption" tone="muted">
          {t('settings.about')}
        </Copy>
      </BelowTheFold>
    </Page>
  );
}
