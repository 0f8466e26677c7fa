import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ListCard } from "@/components/Card";
import { ListRow } from "@/components/ListRow";

/** Shown while the picker copies the selection, whose names and sizes are not known yet. */
export function PreparingCard(): ReactElement {
  const { t } = useTranslation("uploads");
  return (
    <ListCard>
      <ListRow
        isBusy
        icon="filmstrip"
        tone="info"
        title={t("status.preparing")}
        subtitle={t("preparingHint")}
      />
    </ListCard>
  );
}
