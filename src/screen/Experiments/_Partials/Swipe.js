import {useRef} from 'react';
import {View} from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import {layout, size, themedStyles} from '../../../assets/styles';
import Glyph from '../../../components/Common/Glyph';

const useStyles = themedStyles((colors) => ({
  ground: {borderRadius: size.corner, backgroundColor: colors.dangerTint},
  bin: {width: 2 * size.target},
}));

function Bin() {
  return (
    <View style={[layout.centre, useStyles().bin]}>
      <Glyph name="delete" tone="danger" />
    </View>
  );
}
const renderBin = () => <Bin />;

/** Calls `onSwipe` when its child is swiped to the left, and slides it back. */
export default function Swipe({onSwipe, onSliding, children}) {
  const row = useRef(null);
  return (
    <Swipeable
      ref={row}
      containerStyle={useStyles().ground}
      renderRightActions={renderBin}
      onSwipeableOpenStartDrag={() => onSliding(true)}
      onSwipeableClose={() => onSliding(false)}
      onSwipeableWillOpen={() => {
        row.current.close();
        onSwipe();
      }}>
      {children}
    </Swipeable>
  );
}
