import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import { useLinks } from "@/hooks/useLinks";
import { useServices } from "@/hooks/useServices";
import type { ResolutionOutcome } from "@/services/api/schema";
import { useAppDispatch } from "@/store/hooks";

import { markMessageUnread, reopenMessage, resolveMessage } from "../state";

/** The values outlive the sheet, so closing it by accident loses no typed note. */
export interface ResolutionForm {
  isVisible: boolean;
  outcome: ResolutionOutcome;
  note: string;
  setIsVisible: (isVisible: boolean) => void;
  setOutcome: (outcome: ResolutionOutcome) => void;
  setNote: (note: string) => void;
  submitForm: () => void;
}

interface MessageActionsViewModel {
  resolutionForm: ResolutionForm;
  markUnread: () => void;
  reopenAlert: () => void;
  openWebPage: (url: string) => void;
}

export function useMessageActionsViewModel(messageId: string): MessageActionsViewModel {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const { openWebPage } = useLinks();
  const [isVisible, setIsVisible] = useState(false);
  const [outcome, setOutcome] = useState<ResolutionOutcome>("resolved");
  const [note, setNote] = useState("");

  function submitForm(): void {
    dispatch(resolveMessage({ messageId, outcome, note }));
    haptics.playSuccess();
    setIsVisible(false);
  }

  return {
    resolutionForm: { isVisible, outcome, note, setIsVisible, setOutcome, setNote, submitForm },
    markUnread() {
      dispatch(markMessageUnread(messageId));
      navigation.goBack();
    },
    reopenAlert: () => dispatch(reopenMessage(messageId)),
    openWebPage,
  };
}
