import {
  faBookBible,
  faBrain,
  faEllipsis,
  faHandsPraying,
  faHouse,
} from '@fortawesome/free-solid-svg-icons';
import { TABS } from '../constants/routes.js';
import BibleStack from './BibleStack.js';
import MemorizeStack from './MemorizeStack.js';
import MoreStack from './MoreStack.js';
import PrayStack from './PrayStack.js';
import TodayStack from './TodayStack.js';
import InboxBadge from './components/InboxBadge';
import TabBar from './components/TabBar';
import TabScene from './components/TabScene';
import { createTabNavigator } from './navigators';

const tab = (screen, labelKey, icon, Badge) => ({
  screen,
  options: { button: { labelKey, icon, Badge } },
});

export default createTabNavigator({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => <TabScene>{children}</TabScene>,
  tabBar: props => <TabBar {...props} />,
  backBehavior: 'history',
  screens: {
    [TABS.today]: tab(TodayStack, 'today.title', faHouse),
    [TABS.bible]: tab(BibleStack, 'bible.title', faBookBible),
    [TABS.memorize]: tab(MemorizeStack, 'memory.title', faBrain),
    [TABS.pray]: tab(PrayStack, 'prayer.title', faHandsPraying, InboxBadge),
    [TABS.more]: tab(MoreStack, 'more.title', faEllipsis),
  },
});
