import {View} from 'react-native';
import {layout, size, themedStyles} from '../../../assets/styles';
import deferred from '../deferred';

const HEIGHT = 120;
const Figure = deferred(() => import('../Figure'));

const useStyles = themedStyles((colors) => ({
  ground: {height: HEIGHT, overflow: 'hidden', backgroundColor: colors.tint},
  rounded: {borderRadius: size.corner},
}));

/** A figure on its ground. The ground holds the place while the drawing code loads. */
export default function Picture({kind, rounded}) {
  const styles = useStyles();
  return (
    <View style={[layout.centre, styles.ground, rounded && styles.rounded]}>
      <Figure kind={kind} height={HEIGHT} />
    </View>
  );
}
