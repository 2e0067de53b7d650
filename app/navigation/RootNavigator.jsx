import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

import { SheetHost } from '@/Components/Common/SheetHost';
import { useColors } from '@/theme/useColors';

import { AuthNavigator } from './AuthNavigator';
import { ParentNavigator } from './ParentNavigator';
import { StudentNavigator } from './StudentNavigator';
import { TeacherNavigator } from './TeacherNavigator';

const NAVIGATORS_BY_ROLE = {
  student: StudentNavigator,
  teacher: TeacherNavigator,
  parent: ParentNavigator,
};

export function RootNavigator({ role }) {
  const { background } = useColors();
  const Navigator = NAVIGATORS_BY_ROLE[role] ?? AuthNavigator;
  useEffect(() => {
    SplashScreen.hide();
  }, []);

  return (
    <SheetHost>
      <NavigationContainer
        theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
      >
        <Navigator />
      </NavigationContainer>
    </SheetHost>
  );
}
