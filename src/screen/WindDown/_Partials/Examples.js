import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {gap, size, themedStyles} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';

const useStyles = themedStyles((colors) => ({
  slip: {
    gap: gap.tight,
    padding: gap.small,
    borderRadius: size.corner,
    backgroundColor: colors.tint,
  },
}));

export default function Examples() {
  const {t} = useTranslation();
  return (
    <View style={useStyles().slip}>
      <Copy strong variant="caption" tone="accent">
        {t('windDown.recipe')}
      </Copy>
      <Copy>{t('windDown.examples.first')}</Copy>
      <Copy>{t('windDown.examples.second')}</Copy>
    </View>
  );
}
