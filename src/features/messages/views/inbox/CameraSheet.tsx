import { Fragment, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { EmptyState } from "@/components/EmptyState";
import { SectionLabel } from "@/components/SectionLabel";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useCameraSearch } from "@/features/messages/viewModels/inbox/useCameraSearch";
import type { InboxFilters } from "@/features/messages/viewModels/inbox/useInboxFilters";

import { CameraCheckbox } from "./CameraCheckbox";
import { FilterSheet } from "./FilterSheet";

export function CameraSheet({ filters }: { filters: InboxFilters }): ReactElement {
  const { t } = useTranslation("inbox");
  const { hasCameras, isSearchable, query, setQuery, matchingSites } = useCameraSearch();
  const selectedIds = filters.filter.cameraIds;

  return (
    <FilterSheet
      isVisible={filters.visibleSheet === "cameras"}
      title={t("filters.cameras")}
      hasSelection={selectedIds.length > 0}
      onReset={filters.resetCameras}
      onClose={filters.closeSheet}
      onClosed={() => setQuery("")}
    >
      {isSearchable && (
        <TextField
          label={t("cameras.search")}
          icon="magnify"
          value={query}
          onChangeText={setQuery}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
        />
      )}
      {matchingSites.map((site) => (
        <Fragment key={site.id}>
          <SectionLabel>{site.name}</SectionLabel>
          <ListCard>
            {site.cameras.map((camera) => (
              <CameraCheckbox
                key={camera.id}
                name={camera.name}
                isSelected={selectedIds.includes(camera.id)}
                onToggle={() => filters.toggleCamera(camera.id)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {hasCameras && matchingSites.length === 0 && (
        <Text color="textMuted" align="center">
          {t("cameras.noMatches")}
        </Text>
      )}
      {!hasCameras && (
        <EmptyState
          icon="cctv"
          title={t("cameras.emptyTitle")}
          message={t("cameras.emptyMessage")}
        />
      )}
    </FilterSheet>
  );
}
