import { Directory, Paths } from "expo-file-system";

/** Deletes the image copy that was made for the previous share, and returns its directory. */
export function resetSharedImageDirectory(): Directory {
  const directory = new Directory(Paths.cache, "shared-images");
  if (directory.exists) {
    directory.delete();
  }
  directory.create();
  return directory;
}
