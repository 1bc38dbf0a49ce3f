import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo} from 'react';
import {Platform, StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';
import {useSelector} from 'react-redux';

import useHasBeen from '../components/hooks/useHasBeen';
import useSideInsets from '../components/hooks/useSideInsets';
import useStrings from '../components/hooks/useStrings';
import PageHeader from '../components/layout/PageHeader';
import {selectIsExpired} from '../data/store/session';
import ReminderLinks from '../pages/Today/ReminderLinks';
import linking from './linking';
import {STACK_SCREENS, TAB_SCREENS} from './screens';
import TabBar from './TabBar';

const Stack = createStackNavigator();
const Tab = createBottomTabNavigator();

const header = ({back, navigation, options}) => (
  <PageHeader onBack={back && navigation.goBack} title={options.title}>
    {options.headerRight?.()}
  </PageHeader>
);
const tabBar = (props) => <TabBar {...props} />;

const screensOf = (Navigator, screens, t) =>
  screens.map(({component, name, ownHeader, title}) => (
    <Navigator.Screen
      component={component}
      key={name}
      name={name}
      options={{headerShown: !ownHeader, title: t(title)}}
    />
  ));

function Tabs() {
  const {t} = useStrings();
  // Under a screen that a link opened, they wait until the reader comes back.
  // On iOS they can't: a swipe back uncovers them before they are focused.
  const areNeeded = useHasBeen(useIsFocused() || Platform.OS === 'ios');
  return (
    areNeeded && (
      <Tab.Navigator screenOptions={{header}} tabBar={tabBar}>
        {screensOf(Tab, TAB_SCREENS, t)}
      </Tab.Navigator>
    )
  );
}

/** `firstScreen` opens above the tabs at the start. */
export default function AppNavigator(props) {
  const {firstScreen} = props;
  const navigation = useNavigationContainerRef();
  const {colors, dark} = useTheme();
  const {t} = useStrings();
  const sides = useSideInsets();
  const isExpired = useSelector(selectIsExpired);

  const theme = useMemo(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    return {...base, colors: {...base.colors, background: colors.page}};
  }, [colors, dark]);

  useEffect(() => {
    if (isExpired && navigation.isReady()) {
      navigation.navigate('SignIn');
    }
  }, [isExpired, navigation]);

  return (
    <NavigationContainer
      // A title could hold private words, and browsers keep them in history.
      documentTitle={{formatter: () => t('common.appName')}}
      linking={linking}
      onReady={() => firstScreen && navigation.navigate(firstScreen)}
      ref={navigation}
      theme={theme}>
      <Stack.Navigator
        screenOptions={{
          cardStyle: [styles.card, sides],
          header,
          headerMode: 'screen',
        }}>
        <Stack.Screen
          component={Tabs}
          name="Tabs"
          options={{headerShown: false}}
        />
        {screensOf(Stack, STACK_SCREENS, t)}
      </Stack.Navigator>
      <ReminderLinks navigation={navigation} />
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1},
});
