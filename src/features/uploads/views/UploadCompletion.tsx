import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, ListCard } from "@/components/Card";
import { IconCircle } from "@/components/IconCircle";
import { ListRow } from "@/components/ListRow";
import { SectionLabel } from "@/components/SectionLabel";
import { Text } from "@/components/Text";
import { useStyles } from "@/theme";

import { createStyles } from "../styles/uploadCompletion.styles";

export function UploadCompletion({ completedAtText }: { completedAtText: string }): ReactElement {
  const { t } = useTranslation("uploads", { keyPrefix: "completion" });
  const styles = useStyles(createStyles);

  return (
    <>
      <Card style={styles.card}>
        <View style={styles.icon}>
          <IconCircle icon="check" tone="success" size={96} />
        </View>
        <Text role="heading" variant="heading" align="center">
          {t("title")}
        </Text>
        <Text variant="caption" color="textMuted">
          {completedAtText}
        </Text>
      </Card>
      <SectionLabel>{t("nextSteps")}</SectionLabel>
      <ListCard>
        <ListRow icon="check" tone="success" title={t("uploaded")} />
        <ListRow icon="numeric-2" title={t("setUp")} subtitle={t("setUpHint")} />
        <ListRow icon="numeric-3" tone="info" title={t("results")} subtitle={t("resultsHint")} />
      </ListCard>
    </>
  );
}
