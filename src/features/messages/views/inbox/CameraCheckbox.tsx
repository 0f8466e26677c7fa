import type { ReactElement } from "react";

import { Icon } from "@/components/Icon";
import { ListRow } from "@/components/ListRow";

interface CameraCheckboxProps {
  name: string;
  isSelected: boolean;
  onToggle: () => void;
}

export function CameraCheckbox({ name, isSelected, onToggle }: CameraCheckboxProps): ReactElement {
  return (
    <ListRow
      role="checkbox"
      aria-checked={isSelected}
      icon="cctv"
      title={name}
      onPress={onToggle}
      trailing={
        isSelected ? (
          <Icon name="checkbox-marked" size={24} color="primary" />
        ) : (
          <Icon name="checkbox-blank-outline" size={24} color="textMuted" />
        )
      }
    />
  );
}
