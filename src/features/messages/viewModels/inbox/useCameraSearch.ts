import { useState } from "react";

import { selectCameras, selectSites } from "@/features/sites/state";
import type { Site } from "@/services/api/schema";
import { useAppSelector } from "@/store/hooks";

const MIN_SEARCHABLE_CAMERA_COUNT = 10;

interface CameraSearch {
  hasCameras: boolean;
  isSearchable: boolean;
  query: string;
  setQuery: (query: string) => void;
  /** The sites that have a matching camera, each with only its matching cameras. */
  matchingSites: Site[];
}

/** Removes letter case and accents, so that "bejarat" finds "Bejárat". */
function normalizeText(text: string): string {
  return text
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase()
    .trim();
}

export function useCameraSearch(): CameraSearch {
  const sites = useAppSelector(selectSites);
  const cameraCount = useAppSelector(selectCameras).length;
  const [query, setQuery] = useState("");
  const matchesQuery = (name: string): boolean =>
    normalizeText(name).includes(normalizeText(query));

  return {
    hasCameras: cameraCount > 0,
    isSearchable: cameraCount >= MIN_SEARCHABLE_CAMERA_COUNT,
    query,
    setQuery,
    matchingSites: sites
      .map((site) => ({ ...site, cameras: site.cameras.filter(({ name }) => matchesQuery(name)) }))
      .filter((site) => site.cameras.length > 0),
  };
}
