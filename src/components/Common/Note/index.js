import {View} from 'react-native';
import {gap, layout, size, themedStyles} from '../../../assets/styles';
import Copy from '../Copy';
import Glyph from '../Glyph';
import Live from '../Live';

const useStyles = themedStyles((colors) => ({
  note: {
    gap: gap.tight,
    padding: gap.small,
    borderRadius: size.corner,
    backgroundColor: colors.tint,
  },
  alert: {backgroundColor: colors.dangerTint},
}));

/**
 * A line set apart, over any buttons that answer it.
 *
 * @param {object} props
 * @param {'status'|'alert'} [props.role] read out as it appears; an alert is also red
 */
export default function Note({
  text,
  icon = 'information-outline',
  role,
  children,
  ...rest
}) {
  const styles = useStyles();
  const alert = role === 'alert';
  const Line = role ? Live : View;
  return (
    <View style={[styles.note, alert && styles.alert]} {...rest}>
      <Line {...(role && {role, text})} style={layout.row}>
        <Glyph
          name={alert ? 'alert-circle-outline' : icon}
          tone={alert ? 'danger' : 'accent'}
        />
        <Copy style={layout.fill}>{text}</Copy>
      </Line>
      {children}
    </View>
  );
}
