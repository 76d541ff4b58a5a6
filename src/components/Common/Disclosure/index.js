import {useState} from 'react';
import {View} from 'react-native';
import {layout} from '../../../assets/styles';
import Copy from '../Copy';
import Glyph from '../Glyph';
import Tappable from '../Tappable';

/** Content shown on request. */
export default function Disclosure({label, children}) {
  const [open, setOpen] = useState(false);
  return (
    <View>
      <Tappable
        aria-label={label}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={layout.row}>
        <Copy strong tone="accent" style={layout.shrink}>
          {label}
        </Copy>
        <Glyph name={open ? 'chevron-up' : 'chevron-down'} />
      </Tappable>
      {open && <View style={layout.stack}>{children}</View>}
    </View>
  );
}
