import MaterialDesignIcons from '@react-native-vector-icons/material-design-icons/static';
import {size as sizes, useColors} from '../../../assets/styles';

/**
 * A Material Design icon, hidden from screen readers. Write `name` as a whole
 * string literal somewhere in src: the browser build ships only those it finds.
 */
export default function Glyph({name, tone = 'accent', size = sizes.icon}) {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={useColors()[tone]}
      style={{width: size, height: size, lineHeight: size}}
    />
  );
}
