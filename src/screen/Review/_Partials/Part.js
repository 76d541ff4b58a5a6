import {View} from 'react-native';
import {gap, size, themedStyles} from '../../../assets/styles';
import Copy from '../../../components/Common/Copy';

const useStyles = themedStyles((colors) => ({
  part: {
    gap: gap.tight,
    marginTop: gap.tight,
    paddingTop: gap.small,
    borderTopWidth: size.hairline,
    borderColor: colors.divider,
  },
}));

/** A titled part of a panel, under a rule. */
export default function Part({title, children}) {
  return (
    <View style={useStyles().part}>
      <Copy strong level={3}>
        {title}
      </Copy>
      {children}
    </View>
  );
}
