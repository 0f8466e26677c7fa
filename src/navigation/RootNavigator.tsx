import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { type ReactElement, useMemo, useState } from "react";

import { ForgotPasswordScreen } from "@/features/auth/views/ForgotPasswordScreen";
import { SignInScreen } from "@/features/auth/views/SignInScreen";
import { SignUpScreen } from "@/features/auth/views/SignUpScreen";
import { ImageViewerScreen } from "@/features/messages/views/ImageViewerScreen";
import { MessageDetailScreen } from "@/features/messages/views/MessageDetailScreen";
import { AccountScreen } from "@/features/settings/views/AccountScreen";
import { NotificationSettingsScreen } from "@/features/settings/views/NotificationSettingsScreen";
import { SnoozedCamerasScreen } from "@/features/settings/views/SnoozedCamerasScreen";
import { UploadDetailScreen } from "@/features/uploads/views/UploadDetailScreen";
import { themes, useTheme } from "@/theme";

import { linking } from "./linking";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";
import { usePendingNavigation } from "./usePendingNavigation";

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator({ isSignedIn }: { isSignedIn: boolean }): ReactElement {
  const navigation = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  usePendingNavigation(navigation, isReady && isSignedIn);

  const theme = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: theme === themes.dark,
      colors: { ...DefaultTheme.colors, background: theme.colors.background },
    }),
    [theme],
  );

  return (
    <NavigationContainer
      ref={navigation}
      onReady={() => setIsReady(true)}
      linking={linking}
      theme={navigationTheme}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen
              name="MessageDetail"
              component={MessageDetailScreen}
              getId={({ params }) => params.messageId}
            />
            <Stack.Screen
              name="ImageViewer"
              component={ImageViewerScreen}
              // The iOS back swipe would compete with the swipe to the previous image.
              options={{ animation: "fade", animationDuration: 200, gestureEnabled: false }}
            />
            <Stack.Screen name="UploadDetail" component={UploadDetailScreen} />
            <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
            <Stack.Screen name="SnoozedCameras" component={SnoozedCamerasScreen} />
            <Stack.Screen name="Account" component={AccountScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="SignUp" component={SignUpScreen} />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
