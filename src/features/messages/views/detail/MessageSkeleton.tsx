import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Card, ListCard } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { createStyles } from "@/features/messages/styles/detail/messageSkeleton.styles";
import { useStyles, useTheme } from "@/theme";

const FACT_ROW_COUNT = 3;

export function MessageSkeleton(): ReactElement {
  const styles = useStyles(createStyles);
  const { radius } = useTheme();
  const { t } = useTranslation();

  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.container}>
      <Card style={styles.imageCard}>
        <Skeleton height={184} />
      </Card>
      <Card style={styles.summaryCard}>
        <View style={styles.titleRow}>
          <Skeleton width={32} height={32} borderRadius={radius.full} />
          <Skeleton width="45%" height={16} />
        </View>
        <Skeleton height={12} />
        <Skeleton width="60%" height={12} />
      </Card>
      <ListCard>
        {Array.from({ length: FACT_ROW_COUNT }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.factRow}>
            <Skeleton width="25%" height={12} />
            <Skeleton width="40%" height={12} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}
