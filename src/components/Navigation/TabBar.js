import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Platform, View} from 'react-native';
import {gap, layout, size, themedStyles} from '../../assets/styles';
import {TABS} from '../../variables/routes';
import Copy from '../Common/Copy';
import Glyph from '../Common/Glyph';
import Tappable from '../Common/Tappable';
import {Experiments, Review, Settings} from './screens';

const ICONS = {
  [TABS.now]: ['pause-circle-outline', 'pause-circle'],
  [TABS.experiments]: ['flask-outline', 'flask'],
  [TABS.review]: ['calendar-week-outline', 'calendar-week'],
  [TABS.settings]: ['cog-outline', 'cog'],
};

const LOADED_LATER = {Experiments, Review, Settings};

// VoiceOver has no trait for a tab list, only for a tab bar.
const TAB_LIST = Platform.select({
  ios: {accessibilityRole: 'tabbar'},
  default: {role: 'tablist'},
});

const useStyles = themedStyles((colors) => ({
  bar: {
    borderTopWidth: size.hairline,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: {
    flexDirection: 'row',
    ...layout.column,
  },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingTop: gap.small,
    paddingBottom: gap.tight,
  },
  // As in the system's own tab bars, labels keep their size; iOS enlarges one on a long press.
  label: {fontSize: 14, lineHeight: 19},
}));

const Tab = memo(function ({name, selected, navigation}) {
  const {t} = useTranslation();
  const styles = useStyles();
  const tone = selected ? 'accent' : 'muted';
  const label = t(`common.tabs.${name}`);
  return (
    <Tappable
      role="tab"
      aria-label={label}
      aria-selected={selected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPressIn={LOADED_LATER[name]?.preload}
      onPress={() => navigation.navigate(name)}
      style={styles.tab}>
      <Glyph name={ICONS[name][Number(selected)]} tone={tone} />
      <Copy tone={tone} allowFontScaling={false} style={styles.label}>
        {label}
      </Copy>
    </Tappable>
  );
});

export default function TabBar({state, navigation, insets}) {
  const styles = useStyles();
  return (
    <View
      role="navigation"
      style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View {...TAB_LIST} collapsable={false} style={styles.tabs}>
        {state.routes.map(({key, name}, index) => (
          <Tab
            key={key}
            name={name}
            selected={index === state.index}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}
