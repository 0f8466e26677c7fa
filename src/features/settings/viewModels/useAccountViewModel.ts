import { type NavigationAction, useNavigation, usePreventRemove } from "@react-navigation/native";
import { useState } from "react";
import { type Control, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";

import { selectCurrentUser, updateAccount } from "@/features/auth/state";
import { selectSites } from "@/features/sites/state";
import { useErrorToast } from "@/hooks/useErrorToast";
import { useServices } from "@/hooks/useServices";
import type { Site, User } from "@/services/api/schema";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

interface NameValues {
  name: string;
}

interface AccountViewModel {
  user: User | null;
  sites: Site[];
  control: Control<NameValues>;
  hasUnsavedName: boolean;
  isSaving: boolean;
  isDiscardDialogVisible: boolean;
  submitName: () => void;
  discardName: () => void;
  closeDiscardDialog: () => void;
}

export function useAccountViewModel(): AccountViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { t } = useTranslation("settings");
  const { toast, haptics } = useServices();
  const showErrorToast = useErrorToast();
  const user = useAppSelector(selectCurrentUser);
  const sites = useAppSelector(selectSites);
  const form = useForm<NameValues>({ defaultValues: { name: user?.name }, mode: "onChange" });
  const { isDirty, isSubmitting } = form.formState;
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  async function saveName(values: NameValues): Promise<void> {
    const name = values.name.trim();
    Keyboard.dismiss();
    try {
      await dispatch(updateAccount({ name }));
      form.reset({ name });
      haptics.playSuccess();
      toast.showSuccess(t("account.saved"));
    } catch (error) {
      showErrorToast(error, t("saveFailed"));
    }
  }

  return {
    user,
    sites,
    control: form.control,
    hasUnsavedName: isDirty,
    isSaving: isSubmitting,
    isDiscardDialogVisible: blockedAction !== null,
    submitName() {
      if (isDirty && !isSubmitting) {
        void form.handleSubmit(saveName)();
      }
    },
    discardName() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    closeDiscardDialog: () => setBlockedAction(null),
  };
}
