import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import type { OverlayProps } from "@/components/Overlay";
import { TextButton } from "@/components/TextButton";

interface FilterSheetProps extends OverlayProps {
  title: string;
  hasSelection: boolean;
  onReset: () => void;
  children: ReactNode;
}

/** A multi-select sheet. Each choice applies at once, so dismissing the sheet discards nothing. */
export function FilterSheet({
  hasSelection,
  onReset,
  ...sheetProps
}: FilterSheetProps): ReactElement {
  const { t } = useTranslation("inbox");
  return (
    <BottomSheet
      {...sheetProps}
      action={hasSelection && <TextButton label={t("filters.reset")} onPress={onReset} />}
      footer={<Button label={t("filters.showMessages")} onPress={sheetProps.onClose} />}
    />
  );
}
