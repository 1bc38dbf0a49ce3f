import {useEffect, useState} from 'react';
import {StyleSheet, View, useColorScheme} from 'react-native';
import {PaperProvider, useTheme} from 'react-native-paper';
import {useDispatch, useSelector} from 'react-redux';

import useSideInsets from '../components/hooks/useSideInsets';
import ToastPopup from '../components/popups/ToastPopup';
import {matchWindow} from '../data/device/appWindow';
import {selectStorageProblem} from '../data/store/appStatus';
import {selectSettings, settingsChanged} from '../data/store/settings';
import AudioHost from '../pages/Audio/AudioHost';
import OnboardingPage from '../pages/OnboardingPage';
import OtherTabPage from '../pages/OtherTabPage';
import {darkTheme, lightTheme} from '../styles/theme';
import AppNavigator from './AppNavigator';

/** Frames a page that is shown without the navigator. */
function LonePage(props) {
  const {children} = props;
  const {colors} = useTheme();
  const sides = useSideInsets();
  return (
    <View style={[styles.fill, sides, {backgroundColor: colors.page}]}>
      {children}
    </View>
  );
}

function Content() {
  const dispatch = useDispatch();
  const onboarded = useSelector((state) => selectSettings(state).onboarded);
  const storageProblem = useSelector(selectStorageProblem);
  const [firstScreen, setFirstScreen] = useState();

  if (storageProblem === 'other_tab') {
    return (
      <LonePage>
        <OtherTabPage />
      </LonePage>
    );
  }
  // The navigator mounts afterwards, so a link that opened the app still leads on.
  if (!onboarded) {
    const finish = (screen) => {
      setFirstScreen(screen);
      dispatch(settingsChanged({onboarded: true}));
    };
    return (
      <LonePage>
        <OnboardingPage onDone={finish} />
      </LonePage>
    );
  }
  return (
    <>
      <AppNavigator firstScreen={firstScreen} />
      <AudioHost />
    </>
  );
}

export default function AppShell() {
  const {theme: chosen, uiLanguage} = useSelector(selectSettings);
  const system = useColorScheme();
  const isDark = (chosen === 'system' ? system : chosen) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => matchWindow(theme, uiLanguage), [theme, uiLanguage]);

  return (
    <PaperProvider theme={theme}>
      <Content />
      <ToastPopup />
    </PaperProvider>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
