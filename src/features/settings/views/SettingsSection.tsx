import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { ListCard } from "@/components/Card";
import { SectionLabel } from "@/components/SectionLabel";
import { createStyles } from "@/features/settings/styles/settingsSection.styles";
import { useStyles } from "@/theme";

interface SettingsSectionProps {
  title: string;
  children: ReactNode;
}

export function SettingsSection({ title, children }: SettingsSectionProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      <ListCard>{children}</ListCard>
    </View>
  );
}
