import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BottomSheet } from "@/components/BottomSheet";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/Card";
import { RadioRow } from "@/components/RadioRow";
import { TextField } from "@/components/TextField";
import type { ResolutionForm } from "@/features/messages/viewModels/useMessageActionsViewModel";

const MAX_NOTE_LENGTH = 500;

const OUTCOME_OPTIONS = [
  { outcome: "resolved", icon: "check", tone: "success" },
  { outcome: "false_alarm", icon: "close", tone: "info" },
] as const;

interface ResolutionSheetProps {
  siteName: string | null;
  form: ResolutionForm;
}

export function ResolutionSheet({ siteName, form }: ResolutionSheetProps): ReactElement {
  const { t } = useTranslation(["detail", "events"]);

  return (
    <BottomSheet
      title={t("resolution.title")}
      isVisible={form.isVisible}
      onClose={() => form.setIsVisible(false)}
      footer={<Button label={t("resolution.title")} onPress={form.submitForm} />}
    >
      <ListCard>
        {OUTCOME_OPTIONS.map(({ outcome, icon, tone }) => (
          <RadioRow
            key={outcome}
            icon={icon}
            tone={tone}
            title={t(`events:outcome.${outcome}`)}
            isSelected={form.outcome === outcome}
            onSelect={() => form.setOutcome(outcome)}
          />
        ))}
      </ListCard>
      <TextField
        icon="note-text-outline"
        label={t("resolution.note")}
        hint={t("resolution.audience", { siteName })}
        value={form.note}
        onChangeText={form.setNote}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
      />
    </BottomSheet>
  );
}
