import {Pressable, StyleSheet} from 'react-native';
import {size} from '../../../assets/styles';
import usePress from '../../../hook/usePress';

const styles = StyleSheet.create({
  target: {minHeight: size.target, minWidth: size.target},
  dimmed: {opacity: 0.55},
});

/** The base of every control: large enough for a thumb, and shows that it was pressed. */
export default function Tappable({
  role = 'button',
  style,
  onPress,
  disabled,
  ...rest
}) {
  // The browser build presses on Space only for buttons.
  const onKeyDown = (event) => {
    if (event.key === ' ' && role !== 'button' && !disabled) {
      event.preventDefault();
      onPress();
    }
  };
  return (
    <Pressable
      {...{role, onKeyDown, disabled}}
      onPress={usePress(onPress)}
      delayPressIn={0}
      style={({pressed}) => [
        styles.target,
        style,
        (pressed || disabled) && styles.dimmed,
      ]}
      {...rest}
    />
  );
}
