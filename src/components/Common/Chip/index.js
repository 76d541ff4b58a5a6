import {gap, layout, size, themedStyles} from '../../../assets/styles';
import Copy from '../Copy';
import Glyph from '../Glyph';
import Tappable from '../Tappable';

const useStyles = themedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    flexGrow: 1,
    maxWidth: '100%',
    gap: gap.tight,
    padding: gap.tight,
    borderRadius: size.corner,
    borderWidth: size.hairline,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  chosen: {borderColor: colors.primary, backgroundColor: colors.primary},
}));

/** One choice. Its role is `radio` among exclusive ones, else `checkbox`. */
export default function Chip({
  label,
  icon,
  chosen,
  role = 'radio',
  compact,
  style,
  ...rest
}) {
  const styles = useStyles();
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
      {...rest}>
      {icon ? (
        <Glyph
          name={icon}
          size={size.iconSmall}
          tone={chosen ? 'onPrimary' : 'muted'}
        />
      ) : null}
      <Copy
        centred
        variant={compact ? 'caption' : 'body'}
        tone={chosen ? 'onPrimary' : 'text'}
        style={layout.shrink}>
        {label}
      </Copy>
    </Tappable>
  );
}
