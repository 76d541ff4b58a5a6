import {Button} from '@rneui/base/dist/Button/Button';
import {useTheme} from '@rneui/themed/dist/config/ThemeProvider';
import {gap, layout, size, themedStyles} from '../../../assets/styles';
import usePress from '../../../hook/usePress';
import Copy from '../Copy';
import Glyph from '../Glyph';

const TONES = {
  main: 'onPrimary',
  outline: 'accent',
  quiet: 'accent',
  danger: 'danger',
};

const useStyles = themedStyles((colors) => ({
  // Hidden overflow, the default, would clip the keyboard's focus ring.
  frame: {overflow: 'visible', maxWidth: '100%'},
  face: {
    minHeight: size.button,
    gap: gap.tight,
    paddingVertical: gap.tight,
    borderWidth: size.hairline,
    borderColor: 'transparent',
    backgroundColor: 'transparent',
  },
  main: {backgroundColor: colors.primary},
  outline: {borderColor: colors.primary, backgroundColor: colors.surface},
  quiet: {minHeight: size.target},
  danger: {borderColor: colors.danger},
  disabled: {backgroundColor: colors.divider, borderColor: colors.divider},
}));

/**
 * @param {object} props
 * @param {'main'|'outline'|'quiet'|'danger'} [props.kind] one `main` a screen
 * @param {boolean} [props.busy] shows a spinner and ignores presses
 */
export default function PushButton({
  label,
  icon,
  kind = 'main',
  busy,
  disabled,
  onPress,
  style,
  ...rest
}) {
  const styles = useStyles();
  const {theme} = useTheme();
  const tone = disabled ? 'muted' : TONES[kind];
  return (
    <Button
      theme={theme}
      aria-label={label}
      radius={size.corner}
      onPress={usePress(onPress)}
      delayPressIn={0}
      disabled={disabled}
      loading={busy}
      loadingProps={{color: theme.colors[tone], 'aria-hidden': true}}
      containerStyle={[styles.frame, style]}
      buttonStyle={[styles.face, styles[kind]]}
      disabledStyle={kind !== 'quiet' && styles.disabled}
      {...rest}>
      {icon ? <Glyph name={icon} tone={tone} /> : null}
      <Copy strong centred tone={tone} style={layout.shrink}>
        {label}
      </Copy>
    </Button>
  );
}
