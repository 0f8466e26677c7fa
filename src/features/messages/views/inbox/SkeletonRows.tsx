import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Skeleton } from "@/components/Skeleton";
import { createStyles } from "@/features/messages/styles/inbox/messageRow.styles";
import { useIsCompactLayout } from "@/hooks/useIsCompactLayout";
import { useStyles } from "@/theme";

export function SkeletonRows({ rowCount }: { rowCount: number }): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const isCompact = useIsCompactLayout();

  return (
    <View accessible role="progressbar" aria-label={t("loading")} style={styles.skeletonRows}>
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <View key={rowIndex} style={[styles.card, styles.raisedCard, styles.standardRow]}>
          <View style={[styles.thumbnail, isCompact && styles.compactThumbnail]}>
            <Skeleton height="100%" />
          </View>
          <View style={styles.skeletonLines}>
            <Skeleton width="78%" height={13} />
            <Skeleton width="54%" height={13} />
            <Skeleton width="30%" height={13} />
          </View>
        </View>
      ))}
    </View>
  );
}
