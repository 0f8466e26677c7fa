import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { HeaderButton } from "@/components/HeaderButton";
import { ScrollScreen } from "@/components/Screen";
import { StackHeader } from "@/components/StackHeader";
import { useFormatters } from "@/hooks/useFormatters";
import { useNow } from "@/hooks/useNow";
import type { ScreenProps } from "@/navigation/types";

import { useMessageDetailViewModel } from "../viewModels/useMessageDetailViewModel";
import { ImageCarousel } from "./detail/ImageCarousel";
import { MessageActions } from "./detail/MessageActions";
import { MessageFactsCard } from "./detail/MessageFactsCard";
import { MessageSummaryCard } from "./detail/MessageSummaryCard";
import { ResolutionCard } from "./detail/ResolutionCard";
import { UnavailableMessage } from "./detail/UnavailableMessage";

export function MessageDetailScreen({ route }: ScreenProps<"MessageDetail">): ReactElement {
  const viewModel = useMessageDetailViewModel(route.params.messageId);
  const { t } = useTranslation("detail");
  const { formatRelativeTime } = useFormatters();
  const now = useNow();
  const { message } = viewModel;

  if (!message) {
    return (
      <ScrollScreen header={<StackHeader title={t("title")} />}>
        <UnavailableMessage reason={viewModel.unavailableReason} onRetry={viewModel.retryLoading} />
      </ScrollScreen>
    );
  }

  const hasImages = message.images.length > 0;
  const subtitleParts = [formatRelativeTime(message.occurredAt, now), message.siteName];
  const shareButton = hasImages && (
    <HeaderButton
      icon="share-variant"
      label={t("image.share")}
      isBusy={viewModel.isSharing}
      onPress={viewModel.shareImage}
    />
  );

  return (
    <ScrollScreen
      header={
        <StackHeader
          title={message.title}
          subtitle={subtitleParts.filter(Boolean).join(" · ")}
          action={shareButton}
        />
      }
      footer={<MessageActions message={message} />}
    >
      {hasImages && (
        <ImageCarousel
          message={message}
          imageIndex={viewModel.imageIndex}
          onSelectImage={viewModel.selectImage}
          onOpenImage={viewModel.openImage}
        />
      )}
      <MessageSummaryCard message={message} />
      {message.resolution && <ResolutionCard resolution={message.resolution} now={now} />}
      <MessageFactsCard message={message} now={now} />
    </ScrollScreen>
  );
}
