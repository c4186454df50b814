import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

import { CharacterSheet } from '../screens/character/CharacterSheet';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { FeedbackScreen } from '../screens/feedback/FeedbackScreen';
import { FocusSheet } from '../screens/focus/FocusSheet';
import { HomeScreen } from '../screens/home/HomeScreen';
import { KeyboardHelpScreen } from '../screens/keyboardHelp/KeyboardHelpScreen';
import { LicenceSheet } from '../screens/licences/LicenceSheet';
import { LicencesScreen } from '../screens/licences/LicencesScreen';
import { PrivacyScreen } from '../screens/privacy/PrivacyScreen';
import { ProgressScreen } from '../screens/progress/ProgressScreen';
import { QuizScreen } from '../screens/quiz/QuizScreen';
import { ResetSheet } from '../screens/reset/ResetSheet';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SummaryScreen } from '../screens/summary/SummaryScreen';
import { TipJarScreen } from '../screens/tipJar/TipJarScreen';
import { useColors } from '../theme/ThemeProvider';
import type { RouteParams } from './routes';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator() {
  const { background } = useColors();
  const animation = useReducedMotion() ? 'fade' : 'default';
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {/* A swipe back cannot be redirected to the summary without freezing touches on iOS. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="Quiz" component={QuizScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
        </Stack.Group>
        <Stack.Screen name="Summary" component={SummaryScreen} />
        <Stack.Screen name="Progress" component={ProgressScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="KeyboardHelp" component={KeyboardHelpScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="TipJar" component={TipJarScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Group
          screenOptions={{
            presentation: 'containedTransparentModal',
            animation: 'fade',
            animationDuration: 200,
          }}
        >
          <Stack.Screen name="Character" component={CharacterSheet} />
          <Stack.Screen name="Focus" component={FocusSheet} />
          <Stack.Screen name="Reset" component={ResetSheet} />
          <Stack.Screen name="Licence" component={LicenceSheet} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
