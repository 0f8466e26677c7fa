import type { BottomTabBarProps } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon, type IconName } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { selectUnreadCount } from "@/features/messages/state";
import { useAppSelector } from "@/store/hooks";
import { useStyles, useTheme } from "@/theme";

import { createStyles } from "./tabBar.styles";
import type { TabParamList } from "./types";

type TabName = keyof TabParamList;

const MAX_BADGE_COUNT = 99;

const TAB_ICONS: Record<TabName, { selected: IconName; unselected: IconName }> = {
  Inbox: { selected: "bell", unselected: "bell-outline" },
  Uploads: { selected: "cloud-upload", unselected: "cloud-upload-outline" },
  Settings: { selected: "cog", unselected: "cog-outline" },
};

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles(createStyles);
  const { spacing } = useTheme();
  const unreadCount = useAppSelector(selectUnreadCount);

  function openTab(route: { key: string; name: string }): void {
    // useScrollToTop listens for this event.
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
    >
      {state.routes.map((route, index) => (
        <TabButton
          key={route.key}
          name={route.name as TabName}
          isSelected={index === state.index}
          unreadCount={route.name === "Inbox" ? unreadCount : 0}
          onPress={() => openTab(route)}
        />
      ))}
    </View>
  );
}

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  unreadCount: number;
  onPress: () => void;
}

function TabButton({ name, isSelected, unreadCount, onPress }: TabButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const title = t(`tabs.${name}`);
  const color = isSelected ? "primary" : "textMuted";
  const icon = isSelected ? TAB_ICONS[name].selected : TAB_ICONS[name].unselected;

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t("tabs.withUnread", { tab: title, unreadCount }) : title}
      onPress={onPress}
      style={styles.tab}
      testID={`tab-${name}`}
    >
      <View style={styles.iconArea}>
        {isSelected && <View style={styles.indicator} />}
        <Icon name={icon} size={24} color={color} />
        {unreadCount > 0 && (
          <View style={styles.badge}>
            <Text variant="label" color="onBadge" allowFontScaling={false} style={styles.badgeText}>
              {unreadCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : unreadCount}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="label"
        color={color}
        maxFontSizeMultiplier={1.3}
        style={!isSelected && styles.unselectedTitle}
      >
        {title}
      </Text>
    </Touchable>
  );
}
