import {Switch, View} from 'react-native';
import {layout, themedStyles, useColors} from '../../../assets/styles';
import {light} from '../../../assets/styles/palettes';
import RowLabel from '../RowLabel';
import Tappable from '../Tappable';

const useStyles = themedStyles(() => ({picture: {pointerEvents: 'none'}}));

/** The whole row is the switch. The platform's own control only pictures it. */
export default function ToggleRow({
  label,
  hint,
  value,
  onChange,
  disabled,
  style,
}) {
  const colors = useColors();
  return (
    <Tappable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[layout.row, style]}>
      <RowLabel label={label} hint={hint} />
      <View aria-hidden inert style={useStyles().picture}>
        <Switch
          value={value}
          trackColor={{false: colors.outline, true: colors.primary}}
          ios_backgroundColor={colors.outline}
          thumbColor={light.surface}
          activeThumbColor={light.surface}
        />
      </View>
    </Tappable>
  );
}
