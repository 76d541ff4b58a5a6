import {View} from 'react-native';
import {gap, size, themedStyles} from '../../../assets/styles';
import Copy from '../Copy';

const useStyles = themedStyles((colors) => ({
  panel: {
    gap: gap.small,
    padding: gap.small + gap.tight,
    borderRadius: size.corner,
    borderWidth: size.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));

/** A section of a page. */
export default function Panel({title, children, style, ...rest}) {
  return (
    <View style={[useStyles().panel, style]} {...rest}>
      {title ? (
        <Copy variant="heading" level={2}>
          {title}
        </Copy>
      ) : null}
      {children}
    </View>
  );
}
