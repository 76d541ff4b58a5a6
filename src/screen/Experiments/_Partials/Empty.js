import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {gap, layout, size} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';
import Glyph from '../../../components/Common/Glyph';

const styles = StyleSheet.create({empty: {paddingVertical: gap.large}});

export default function Empty() {
  const {t} = useTranslation();
  return (
    <View style={[layout.centre, layout.stack, styles.empty]}>
      <Glyph name="flask-outline" size={size.iconLarge} />
      <Copy centred variant="heading">
        {t('experiments.empty')}
      </Copy>
      <Copy centred tone="muted">
        {t('experiments.about')}
      </Copy>
    </View>
  );
}
