import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {layout} from '../../assets/styles';

const styles = StyleSheet.create({away: {display: 'none'}});

/** Takes a tab that is not on show out of the keyboard's reach. */
export default function TabScene({children}) {
  return (
    <View style={useIsFocused() ? layout.fill : styles.away}>{children}</View>
  );
}
