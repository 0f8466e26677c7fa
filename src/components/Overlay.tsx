import { useIsFocused } from "@react-navigation/native";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet } from "react-native";

import { defineStyles, useStyles } from "@/theme";

export interface OverlayProps {
  isVisible: boolean;
  /** Called on a backdrop tap, Android Back and the screen reader's escape gesture. */
  onClose: () => void;
  /** Called once the overlay is gone. iOS cannot present a picker or another overlay earlier. */
  onClosed?: () => void;
}

interface OverlayLayoutProps extends OverlayProps {
  title: string;
  position: "center" | "bottom";
  children: ReactNode;
}

/** The modal layer and backdrop beneath Dialog and BottomSheet. */
export function Overlay({
  isVisible,
  onClose,
  onClosed,
  title,
  position,
  children,
}: OverlayLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const wasVisible = useRef(isVisible);
  // A Modal would stay above the screen that a notification tap opens.
  const isScreenFocused = useIsFocused();

  // Android closes a Modal at once and does not call onDismiss.
  useEffect(() => {
    if (Platform.OS === "android" && wasVisible.current && !isVisible) {
      onClosed?.();
    }
    wasVisible.current = isVisible;
  }, [isVisible, onClosed]);

  return (
    <Modal
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={isVisible && isScreenFocused}
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, styles[position]]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
          testID="overlay-backdrop"
        />
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const createStyles = defineStyles(({ colors }) => ({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  center: { justifyContent: "center" },
  bottom: { justifyContent: "flex-end" },
}));
