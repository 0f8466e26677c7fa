import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListCard } from "@/components/Card";
import { Skeleton } from "@/components/Skeleton";
import { createStyles } from "@/features/settings/styles/rowsSkeleton.styles";
import { useStyles, useTheme } from "@/theme";

export function RowsSkeleton({ rowCount }: { rowCount: number }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { radius } = useTheme();

  return (
    <View accessible role="progressbar" aria-label={t("loading")}>
      <ListCard>
        {Array.from({ length: rowCount }, (_, rowIndex) => (
          <View key={rowIndex} style={styles.row}>
            <Skeleton width={32} height={32} borderRadius={radius.full} />
            <View style={styles.title}>
              <Skeleton width="70%" height={14} />
            </View>
            <Skeleton width={50} height={30} borderRadius={radius.full} />
          </View>
        ))}
      </ListCard>
    </View>
  );
}
