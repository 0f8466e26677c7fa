import { type ChangeEvent, type ReactElement, useState } from "react";

import type { ImportFailure } from "@/services/device/uploads/IncomingVideo";
import type { BrowserUploadServices } from "@dev/fakes/uploads/browserUploadServices";

import { SelectControl } from "./SelectControl";

const MEGABYTE = 1024 * 1024;

interface Control {
  label: string;
  /** The first option describes the services' initial behavior. */
  options: Record<string, string>;
  apply: (uploads: BrowserUploadServices, value: string) => void;
}

const BYTES_PER_SEC: Record<string, number> = { fast: 12 * MEGABYTE, slow: MEGABYTE, stopped: 0 };
const DURATIONS_MS: Record<string, number> = { long: 72 * 60_000, overLimit: 25 * 3_600_000 };

const PICKER_FAILURES: Record<string, ImportFailure> = {
  denied: "permissionDenied",
  unreadable: "unreadable",
};

const CONTROLS: Control[] = [
  {
    label: "Photo permission",
    options: { granted: "Granted", denied: "Denied", unreadable: "Granted, read fails" },
    apply: ({ videoPicker }, value) => (videoPicker.forcedFailure = PICKER_FAILURES[value] ?? null),
  },
  {
    label: "Video duration",
    options: { measured: "From the file", long: "1 h 12 min", overLimit: "25 h" },
    apply: ({ videoPicker }, value) =>
      (videoPicker.durationOverrideMs = DURATIONS_MS[value] ?? null),
  },
  {
    label: "Disk",
    options: { free: "Has space", full: "Full" },
    apply: ({ videoStorage }, value) => (videoStorage.isDiskFull = value === "full"),
  },
  {
    label: "Transfer speed",
    options: { unlimited: "Unlimited", fast: "12 MB/s", slow: "1 MB/s", stopped: "0 MB/s" },
    apply: ({ partTransfer }, value) =>
      (partTransfer.bytesPerSec = BYTES_PER_SEC[value] ?? Infinity),
  },
  {
    label: "Part requests",
    options: { succeed: "Succeed", fail: "Fail with 500" },
    apply: ({ partTransfer }, value) => (partTransfer.isFailing = value === "fail"),
  },
];

export function UploadControls({ uploads }: { uploads: BrowserUploadServices }): ReactElement {
  const [valuesByLabel, setValuesByLabel] = useState<Record<string, string>>({});

  async function shareFiles({ target }: ChangeEvent<HTMLInputElement>): Promise<void> {
    const files = Array.from(target.files ?? []);
    // Allows the same file to be shared again.
    target.value = "";
    uploads.shareReceiver.emitShare(await uploads.videoPicker.createSelection(files));
  }

  return (
    <fieldset>
      <legend>Uploads</legend>
      {CONTROLS.map(({ label, options, apply }) => (
        <SelectControl
          key={label}
          label={label}
          options={options}
          value={valuesByLabel[label] ?? ""}
          onChange={(value) => {
            apply(uploads, value);
            setValuesByLabel({ ...valuesByLabel, [label]: value });
          }}
        />
      ))}
      <label>
        Share from another app
        <input type="file" multiple onChange={(event) => void shareFiles(event)} />
      </label>
    </fieldset>
  );
}
