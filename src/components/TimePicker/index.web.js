import {unstable_createElement as createElement} from 'react-native-web';
import {gap, size, themedStyles, type} from '../../assets/styles';

const useStyles = themedStyles((colors) => ({
  input: {
    ...type.display,
    boxSizing: 'border-box',
    width: '100%',
    padding: gap.small,
    color: colors.text,
    backgroundColor: colors.surface,
    borderStyle: 'solid',
    borderRadius: size.corner,
    borderWidth: size.hairline,
    borderColor: colors.outline,
  },
}));

/** The browser's own picker. It gives an empty time while one is half typed. */
export default function TimePicker({label, value, onChange}) {
  return createElement('input', {
    type: 'time',
    'aria-label': label,
    defaultValue: value,
    onChange: (event) => onChange(event.target.value),
    style: useStyles().input,
  });
}
