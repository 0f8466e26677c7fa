import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { Touchable } from "@/components/Touchable";
import { HEADER_MAX_FONT_SCALE } from "@/features/messages/styles/inbox/inboxHeader.styles";
import { createStyles } from "@/features/messages/styles/inbox/statusLine.styles";
import type { InboxStatus } from "@/features/messages/viewModels/inbox/useInboxStatus";
import { useStyles } from "@/theme";

export function StatusLine({ status }: { status: InboxStatus }): ReactElement {
  const styles = useStyles(createStyles);
  const { t } = useTranslation("inbox");

  return (
    <View style={styles.line}>
      <View style={styles.connection}>
        <View style={[styles.dot, status.connectionStatus === "live" && styles.liveDot]} />
        <Text
          variant="caption"
          color="onHeaderMuted"
          maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          style={styles.text}
        >
          {status.statusText}
        </Text>
      </View>
      {status.isPushUnavailable && (
        <Touchable
          aria-label={t("status.pushOffLabel")}
          onPress={status.openNotificationSettings}
          style={styles.pushNotice}
        >
          <Icon name="bell-off" size={14} color="headerWarning" />
          <Text
            variant="captionStrong"
            color="headerWarning"
            maxFontSizeMultiplier={HEADER_MAX_FONT_SCALE}
          >
            {t("status.pushOff")}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
