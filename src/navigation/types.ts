import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type TabParamList = {
  Inbox: undefined;
  Uploads: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  SignIn: undefined;
  SignUp: undefined;
  ForgotPassword: { email?: string } | undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  MessageDetail: { messageId: string };
  ImageViewer: { messageId: string; imageIndex: number };
  UploadDetail: { uploadId: string };
  NotificationSettings: undefined;
  SnoozedCameras: undefined;
  Account: undefined;
};

export type ScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
