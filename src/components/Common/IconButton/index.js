import {layout} from '../../../assets/styles';
import Glyph from '../Glyph';
import Tappable from '../Tappable';

export default function IconButton({icon, label, tone, onPress, disabled}) {
  return (
    <Tappable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={layout.centre}>
      <Glyph name={icon} tone={disabled ? 'muted' : tone} />
    </Tappable>
  );
}
