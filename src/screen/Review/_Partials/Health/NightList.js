import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {layout} from '../../../../assets/styles';
import Panel from '../../../../components/Common/Panel';
import {partsAmong} from '../../../../rules/health/parts';
import Caption from './Caption';
import Key from './Key';
import NightRow from './NightRow';

export default function NightList({week: {nights, scaleMin}}) {
  const {t} = useTranslation();
  return (
    <Panel title={t('health.nights')}>
      <View style={layout.wrap}>
        {partsAmong(nights).map((part) => (
          <Key key={part} part={part} />
        ))}
      </View>
      <View>
        {nights.map((night) => (
          <NightRow key={night.date} night={night} scaleMin={scaleMin} />
        ))}
      </View>
      {nights.some(({stages}) => stages) && (
        <Caption>{t('health.meanings.stages')}</Caption>
      )}
    </Panel>
  );
}
