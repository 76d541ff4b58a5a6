import {useTranslation} from 'react-i18next';
import {KeyboardAvoidingView, StatusBar, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {
  gap,
  hasLargeText,
  layout,
  size,
  themedStyles,
  useColors,
} from '../../../assets/styles';
import Copy from '../Copy';
import IconButton from '../IconButton';
import Scroller from './Scroller';

const useStyles = themedStyles((colors) => ({
  ground: {backgroundColor: colors.background},
  bar: {backgroundColor: colors.surface, borderColor: colors.divider},
  header: {borderBottomWidth: size.hairline},
  footer: {borderTopWidth: size.hairline},
  column: {
    ...layout.column,
    paddingHorizontal: gap.medium,
  },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.target + gap.small,
    paddingVertical: gap.tight,
  },
  afterBack: {paddingLeft: gap.tight},
  content: {flexGrow: 1, gap: gap.medium, paddingTop: gap.medium},
  buttons: {gap: gap.small, paddingVertical: gap.small},
}));

/**
 * The frame of a screen: a header, content that scrolls, and a `footer` that
 * stays in view above the keyboard and the home bar.
 *
 * @param {object} props
 * @param {boolean} [props.bare] draws no ground or bars, for a screen with its own backdrop
 * @param {boolean} [props.ownScroll] the child is a list that scrolls by itself
 */
export default function Page({
  title,
  onBack,
  footer,
  bare,
  ownScroll,
  scrollRef,
  children,
}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const {dark} = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[layout.fill, !bare && styles.ground]}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <View role="main" style={layout.fill}>
        <View
          style={[
            !bare && [styles.bar, styles.header],
            {paddingTop: insets.top},
          ]}>
          <View
            style={[
              styles.column,
              styles.titleRow,
              onBack && styles.afterBack,
            ]}>
            {onBack && (
              <IconButton
                icon="arrow-left"
                label={t('common.back')}
                onPress={onBack}
              />
            )}
            {/* The header does not scroll, so large text must not let it take the screen. */}
            <Copy
              strong
              variant={hasLargeText() ? 'caption' : 'title'}
              level={1}
              style={layout.fill}>
              {title}
            </Copy>
          </View>
        </View>
        {ownScroll ? (
          children
        ) : (
          <Scroller
            scrollRef={scrollRef}
            contentContainerStyle={[
              styles.column,
              styles.content,
              {paddingBottom: gap.medium + (footer ? 0 : insets.bottom)},
            ]}>
            {children}
          </Scroller>
        )}
        {footer && (
          <View
            style={[
              !bare && [styles.bar, styles.footer],
              {paddingBottom: insets.bottom},
            ]}>
            <View style={[styles.column, styles.buttons]}>{footer}</View>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
