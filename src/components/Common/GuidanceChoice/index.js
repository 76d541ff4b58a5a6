import {useTranslation} from 'react-i18next';
import {GUIDANCE_MODES} from '../../../variables/enums';
import ChoiceGroup from '../ChoiceGroup';

const ICONS = {text: 'text', voice: 'account-voice', silent: 'volume-off'};

export default function GuidanceChoice(props) {
  const {t} = useTranslation();
  return (
    <ChoiceGroup
      label={t('common.guidance')}
      columns={GUIDANCE_MODES.length}
      options={GUIDANCE_MODES.map((value) => ({
        value,
        label: t(`common.modes.${value}`),
        icon: ICONS[value],
      }))}
      {...props}
    />
  );
}
