import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";

import { defineStyles, useStyles, useTheme } from "@/theme";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isBusy?: boolean;
}

/** A round, translucent icon button for dark backgrounds. */
export function HeaderButton({
  icon,
  label,
  onPress,
  isBusy = false,
}: HeaderButtonProps): ReactElement {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.onHeader} />
      ) : (
        <Icon name={icon} size={22} color="onHeader" />
      )}
    </Touchable>
  );
}

const createStyles = defineStyles(({ colors, radius, size }) => ({
  button: {
    width: size.touchTarget,
    height: size.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
    backgroundColor: colors.headerControl,
  },
}));
