import Toast from "react-native-toast-message";

/** Shows a brief, already translated text above the current screen. */
export interface ToastService {
  showError(text: string): void;
  showSuccess(text: string): void;
  showInfo(text: string): void;
}

export function createToastService(): ToastService {
  return {
    showError: (text) => Toast.show({ type: "error", text1: text }),
    showSuccess: (text) => Toast.show({ type: "success", text1: text }),
    showInfo: (text) => Toast.show({ type: "info", text1: text }),
  };
}
