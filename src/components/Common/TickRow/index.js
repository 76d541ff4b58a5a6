import {layout} from '../../../assets/styles';
import Glyph from '../Glyph';
import RowLabel from '../RowLabel';
import Tappable from '../Tappable';

const ICONS = {
  checkbox: ['checkbox-blank-outline', 'checkbox-marked'],
  radio: ['radiobox-blank', 'radiobox-marked'],
};

export default function TickRow({
  label,
  hint,
  value,
  onChange,
  role = 'checkbox',
}) {
  return (
    <Tappable
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={layout.row}>
      <Glyph
        name={ICONS[role][Number(value)]}
        tone={value ? 'accent' : 'muted'}
      />
      <RowLabel label={label} hint={hint} />
    </Tappable>
  );
}
