import { useNavigation } from "@react-navigation/native";
import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { defineStyles, useStyles } from "@/theme";

import { HeaderButton } from "./HeaderButton";
import { HeaderGradient } from "./HeaderGradient";
import { Text } from "./Text";

interface StackHeaderProps {
  title: string;
  subtitle?: string;
  /** Truncates a title of unbounded length, such as a file name. */
  maxTitleLines?: number;
  action?: ReactNode;
}

/** The header of a pushed screen, with a back button. */
export function StackHeader({
  title,
  subtitle,
  maxTitleLines,
  action,
}: StackHeaderProps): ReactElement {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const { t } = useTranslation();

  return (
    <HeaderGradient style={{ paddingTop: insets.top }}>
      <View style={styles.row}>
        <HeaderButton icon="arrow-left" label={t("back")} onPress={navigation.goBack} />
        <View style={styles.titles}>
          <Text
            role="heading"
            variant="stackTitle"
            color="onHeader"
            numberOfLines={maxTitleLines}
            maxFontSizeMultiplier={1.5}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text variant="caption" color="onHeaderMuted" maxFontSizeMultiplier={1.5}>
              {subtitle}
            </Text>
          )}
        </View>
        {action}
      </View>
    </HeaderGradient>
  );
}

const createStyles = defineStyles(({ spacing }) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.md,
    padding: spacing.lg,
    paddingTop: spacing.sm,
  },
  titles: { flex: 1 },
}));
