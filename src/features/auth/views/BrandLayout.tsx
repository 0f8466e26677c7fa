import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { HeaderGradient } from "@/components/HeaderGradient";
import { Logo } from "@/components/Logo";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/auth/styles/brandLayout.styles";
import { useIsKeyboardVisible } from "@/features/auth/viewModels/useIsKeyboardVisible";
import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";
import { useStyles } from "@/theme";

/** The logo on the gradient, above scrolling content. The keyboard hides the logo to make room. */
export function BrandLayout({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation(["common", "auth"]);
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isCompact = useIsCompactLayout();

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <HeaderGradient style={[styles.gradient, { paddingTop: insets.top }]}>
        {!isKeyboardVisible && (
          <View style={[styles.brand, isCompact && styles.compactBrand]}>
            <Logo size={isCompact ? 56 : 80} />
            <Text variant="display" color="onHeader" maxFontSizeMultiplier={1}>
              {t("appName")}
            </Text>
            <Text color="onHeaderMuted" align="center" maxFontSizeMultiplier={1.3}>
              {t("auth:tagline")}
            </Text>
          </View>
        )}
      </HeaderGradient>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrollView}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      >
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
}
