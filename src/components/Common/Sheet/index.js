import {Modal, ScrollView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {gap, size, themedStyles} from '../../../assets/styles';
import Copy from '../Copy';

const useStyles = themedStyles((colors) => ({
  scrim: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexGrow: 0,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: size.corner,
    borderTopRightRadius: size.corner,
    backgroundColor: colors.surface,
  },
  content: {gap: gap.small, padding: gap.medium},
}));

/** A question over the screen, open while it is rendered. Its children include a way to decline. */
export default function Sheet({title, text, onClose, children}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}>
      <View style={[styles.scrim, {paddingTop: insets.top + gap.large}]}>
        <ScrollView
          style={styles.sheet}
          contentContainerStyle={[
            styles.content,
            {paddingBottom: insets.bottom + gap.medium},
          ]}
          onAccessibilityEscape={onClose}>
          <Copy variant="title" level={2}>
            {title}
          </Copy>
          {text ? <Copy>{text}</Copy> : null}
          {children}
        </ScrollView>
      </View>
    </Modal>
  );
}
