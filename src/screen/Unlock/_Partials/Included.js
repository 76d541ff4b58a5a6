import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import Glyph from '../../../components/Common/Glyph';
import Panel from '../../../components/Common/Panel';
import RowLabel from '../../../components/Common/RowLabel';
import {ACTIONS} from '../../../content/catalogue';

const ICONS = {
  library: 'view-grid-plus-outline',
  durations: 'timer-outline',
  sounds: 'weather-rainy',
};
const count = ACTIONS.filter((action) => action.premium).length;

export default function Included() {
  const {t} = useTranslation();
  return (
    <Panel title={t('unlock.adds')}>
      {Object.entries(ICONS).map(([part, icon]) => (
        <View key={part} style={layout.row}>
          <Glyph name={icon} />
          <RowLabel
            strong
            label={t(`unlock.parts.${part}.label`)}
            hint={t(`unlock.parts.${part}.hint`, {count})}
          />
        </View>
      ))}
    </Panel>
  );
}
