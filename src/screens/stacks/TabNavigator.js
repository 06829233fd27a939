import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {useTranslation} from 'react-i18next';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Icon} from '../../components/controls/icon';
import {BottomInsetContext} from '../../components/hooks/use_bottom_inset';
import {useServices} from '../../components/hooks/use_services';
import {useTheme} from '../../components/hooks/use_theme';
import {useWideLayout} from '../../components/hooks/use_wide_layout';
import {FONTS} from '../../theme/tokens';

const DrawnTabs = createBottomTabNavigator();
const DRAWN_TAB_BAR_HEIGHT = 58;
const MIN_FULL_SIZE_TAB_WIDTH = 72;
// iOS's own tab bar floats above the screen's content.
const NATIVE_TAB_BAR_HEIGHT = 52;

const TABS = [
  {
    name: 'Home',
    labelKey: 'tabs.home',
    icon: 'house',
    symbol: 'house',
    getComponent: () => require('../home/HomeScreen').HomeScreen,
  },
  {
    name: 'Library',
    labelKey: 'tabs.library',
    icon: 'library',
    symbol: 'books.vertical',
    getComponent: () => require('../library/LibraryScreen').LibraryScreen,
  },
  {
    name: 'Links',
    labelKey: 'tabs.links',
    icon: 'link',
    symbol: 'link',
    getComponent: () => require('../links/LinksScreen').LinksScreen,
  },
  {
    name: 'Calendar',
    labelKey: 'tabs.calendar',
    icon: 'calendar',
    symbol: 'calendar',
    getComponent: () => require('../calendar/CalendarScreen').CalendarScreen,
  },
  {
    name: 'Search',
    labelKey: 'tabs.search',
    icon: 'search',
    symbol: 'magnifyingglass',
    getComponent: () => require('../search/SearchScreen').SearchScreen,
  },
];

const buildNativeTabOptions = tab => ({
  tabBarIcon: {type: 'sfSymbol', name: tab.symbol},
  tabBarMinimizeBehavior: 'never',
  overrideScrollViewContentInsetAdjustmentBehavior: false,
});

const buildDrawnTabOptions = (tab, tabWidth) => ({
  tabBarIcon: ({color}) => <Icon name={tab.icon} size={23} color={color} />,
  tabBarLabelPosition: 'below-icon',
  // A long label may use the tab's padding too.
  tabBarLabelStyle: {
    width: tabWidth,
    maxWidth: tabWidth,
    fontFamily: FONTS.medium,
    fontSize: tabWidth < MIN_FULL_SIZE_TAB_WIDTH ? 10 : 11,
    lineHeight: 15,
  },
  tabBarAllowFontScaling: false,
});

export function TabNavigator() {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {bottom} = useSafeAreaInsets();
  const tabWidth = useWindowDimensions().width / TABS.length;
  const isWide = useWideLayout();
  const {NativeTabs} = useServices().components;
  const Tabs = NativeTabs ?? DrawnTabs;
  const buildTabOptions = NativeTabs
    ? buildNativeTabOptions
    : buildDrawnTabOptions;
  const coveredHeight = NativeTabs ? bottom + NATIVE_TAB_BAR_HEIGHT : 0;
  const barStyle = NativeTabs
    ? undefined
    : {height: DRAWN_TAB_BAR_HEIGHT + bottom, paddingTop: 2};

  return (
    <BottomInsetContext value={isWide ? bottom : coveredHeight}>
      <Tabs.Navigator
        screenOptions={{
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.textSecondary,
          tabBarStyle: isWide ? {display: 'none'} : barStyle,
        }}>
        {TABS.map(tab => (
          <Tabs.Screen
            key={tab.name}
            name={tab.name}
            getComponent={tab.getComponent}
            options={{
              title: t(tab.labelKey),
              tabBarAccessibilityLabel: t(tab.labelKey),
              ...buildTabOptions(tab, tabWidth),
            }}
          />
        ))}
      </Tabs.Navigator>
    </BottomInsetContext>
  );
}
