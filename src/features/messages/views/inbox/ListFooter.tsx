import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Banner } from "@/components/Banner";
import { Text } from "@/components/Text";
import { createStyles } from "@/features/messages/styles/inbox/messageList.styles";
import type { ListLoading } from "@/features/messages/viewModels/inbox/useListLoading";
import { useStyles } from "@/theme";

import { SkeletonRows } from "./SkeletonRows";

export function ListFooter({ loading }: { loading: ListLoading }): ReactElement | null {
  const styles = useStyles(createStyles);
  const { t } = useTranslation(["inbox", "common"]);

  switch (loading.listEnd) {
    case "none":
      return null;
    case "nextPage":
      return <SkeletonRows rowCount={1} />;
    case "nextPageFailed":
      return (
        <Banner
          icon="alert-circle-outline"
          tone="critical"
          title={t("list.nextPageFailed")}
          message={t("common:checkConnection")}
          action={{ label: t("common:tryAgain"), onPress: loading.retryNextPage }}
        />
      );
    case "cacheEnd":
      return (
        <Text variant="caption" color="textMuted" align="center" style={styles.footnote}>
          {t("list.cacheEnd")}
        </Text>
      );
  }
}
