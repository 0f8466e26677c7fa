import { useState } from "react";
import { useTranslation } from "react-i18next";

import { deleteAccount } from "@/features/auth/state";
import { useServices } from "@/hooks/useServices";
import { getErrorAdviceKey } from "@/services/api/getErrorAdviceKey";
import { reportUnexpectedError } from "@/services/api/reportUnexpectedError";
import { useAppDispatch } from "@/store/hooks";

interface DeleteAccountViewModel {
  isBusy: boolean;
  /** What to do after a failed attempt. It is shown in the dialog, which would cover a toast. */
  errorMessage: string | null;
  confirmDeletion: () => void;
  cancelDeletion: () => void;
}

export function useDeleteAccountViewModel(closeDialog: () => void): DeleteAccountViewModel {
  const dispatch = useAppDispatch();
  const { t } = useTranslation();
  const { crashReporter } = useServices();
  const [isBusy, setIsBusy] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  function showError(error: unknown): void {
    reportUnexpectedError(crashReporter, error);
    setErrorMessage(t(getErrorAdviceKey(error)));
    setIsBusy(false);
  }

  function confirmDeletion(): void {
    setIsBusy(true);
    setErrorMessage(null);
    dispatch(deleteAccount()).catch(showError);
  }

  function cancelDeletion(): void {
    if (!isBusy) {
      setErrorMessage(null);
      closeDialog();
    }
  }

  return { isBusy, errorMessage, confirmDeletion, cancelDeletion };
}
