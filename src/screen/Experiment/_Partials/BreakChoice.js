import {useTranslation} from 'react-i18next';
import ChoiceGroup from '../../../components/Common/ChoiceGroup';
import Copy from '../../../components/Common/Copy';
import Disclosure from '../../../components/Common/Disclosure';
import Note from '../../../components/Common/Note';
import Panel from '../../../components/Common/Panel';

export default function BreakChoice({offers, offer, onChange}) {
  const {t} = useTranslation();
  if (!offer) {
    return <Note text={t('experiments.failure.nothingFits')} />;
  }
  return (
    <Panel title={offer.action.title}>
      <Copy>{t('experiments.break.hint', {minutes: offer.minutes})}</Copy>
      <Disclosure label={t('experiments.break.change')}>
        <ChoiceGroup
          rows
          label={t('experiments.break.choices')}
          options={offers.map(({action}) => ({
            value: action.id,
            label: action.title,
          }))}
          value={offer.action.id}
          onChange={onChange}
        />
      </Disclosure>
    </Panel>
  );
}
