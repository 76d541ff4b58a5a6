import {useTranslation} from 'react-i18next';
import Copy from '../../../components/Common/Copy';
import FailureNote from '../../../components/Common/FailureNote';
import Panel from '../../../components/Common/Panel';
import PushButton from '../../../components/Common/PushButton';
import useBusyAttempt from '../../../hook/useBusyAttempt';
import {exportRecords} from '../../../store/data/transfer';
import EraseButton from './EraseButton';
import ImportButton from './ImportButton';

export default function DataSection() {
  const {t} = useTranslation();
  const {attempt, busy, failure} = useBusyAttempt();
  return (
    <Panel title={t('data.title')}>
      <Copy>{t('data.about')}</Copy>
      <Copy variant="caption" tone="muted">
        {t('data.exportHint')}
      </Copy>
      <PushButton
        kind="outline"
        icon="tray-arrow-up"
        label={t('data.export')}
        busy={busy}
        onPress={() => attempt(exportRecords())}
      />
      <FailureNote failure={failure} />
      <ImportButton />
      <EraseButton />
    </Panel>
  );
}
