import type { ReactElement } from "react";

import { useServices } from "@/hooks/useServices";

import { Icon } from "./Icon";
import { ListRow, type ListRowProps } from "./ListRow";

interface RadioRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "tone"> {
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioRow({ isSelected, onSelect, ...rowProps }: RadioRowProps): ReactElement {
  const { haptics } = useServices();

  function selectRow(): void {
    haptics.playSelection();
    onSelect();
  }

  return (
    <ListRow
      {...rowProps}
      role="radio"
      aria-checked={isSelected}
      onPress={selectRow}
      trailing={
        <Icon
          name={isSelected ? "radiobox-marked" : "radiobox-blank"}
          size={24}
          color={isSelected ? "primary" : "textMuted"}
        />
      }
    />
  );
}
