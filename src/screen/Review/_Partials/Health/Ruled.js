import {View} from 'react-native';
import {gap, size, themedStyles} from '../../../../assets/styles';

const useStyles = themedStyles((colors) => ({
  ruled: {
    paddingTop: gap.small,
    borderTopWidth: size.hairline,
    borderColor: colors.divider,
  },
}));

/** Set off by a line from what is above. */
export default function Ruled({style, ...rest}) {
  return <View style={[useStyles().ruled, style]} {...rest} />;
}
