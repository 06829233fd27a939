import {useTranslation} from 'react-i18next';
import {Platform} from 'react-native';
import {useLinksToSeeLabel} from '../hooks/use_links_to_see';
import {showTab} from '../layout/navigation_ref';
import {SidebarRow} from './sidebar_row';

const SEARCH_SHORTCUT = Platform.select({android: 'Ctrl+K', default: '⌘K'});

/** The tabs, which the sidebar lists in place of the tab bar. */
export function SidebarDestinations({routeName}) {
  const {t} = useTranslation();
  const linksLabel = useLinksToSeeLabel();
  const destinations = [
    {
      name: 'Search',
      labelKey: 'tabs.search',
      icon: 'search',
      detail: SEARCH_SHORTCUT,
      params: {focusesField: true},
    },
    {name: 'Home', labelKey: 'tabs.home', icon: 'house'},
    {name: 'Library', labelKey: 'tabs.library', icon: 'library'},
    {name: 'Links', labelKey: 'tabs.links', icon: 'link', detail: linksLabel},
    {name: 'Calendar', labelKey: 'tabs.calendar', icon: 'calendar'},
  ];
  return destinations.map(({name, labelKey, icon, detail, params}) => (
    <SidebarRow
      key={name}
      icon={icon}
      label={t(labelKey)}
      detail={detail}
      isSelected={name === routeName}
      onPress={() => showTab(name, params)}
    />
  ));
}
