import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {gap, layout} from '../../../../assets/styles';
import {chartSize} from '../../../../assets/styles/charts';
import Block from './Block';
import Caption from './Caption';

const styles = StyleSheet.create({
  key: {gap: gap.tight},
  swatch: {width: chartSize.bar},
});

/** The name of a part of a night, beside how it is drawn. */
export default function Key({part}) {
  const {t} = useTranslation();
  return (
    <View style={[layout.row, styles.key]}>
      <Block part={part} style={styles.swatch} />
      <Caption>{t(`health.parts.${part}`)}</Caption>
    </View>
  );
}
