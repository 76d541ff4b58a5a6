import {useEffect} from 'react';
import {View} from 'react-native';
import {gap, layout, size, themedStyles} from '../../../assets/styles';
import {announce} from '../../../services/screenReader';
import Copy from '../Copy';
import Glyph from '../Glyph';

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
  useEffect(() => {
    if (role) {
      announce(text);
    }
  }, [role, text]);
  return (
    <View style={[styles.note, alert && styles.alert]} {...rest}>
      <View role={role} aria-live={role && 'polite'} style={layout.row}>
        <Glyph
          name={alert ? 'alert-circle-outline' : icon}
          tone={alert ? 'danger' : 'accent'}
        />
        <Copy style={layout.fill}>{text}</Copy>
      </View>
      {children}
    </View>
  );
}
