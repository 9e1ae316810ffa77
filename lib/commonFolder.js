/** The `folderId` that Documents share, which is null outside folders, or undefined if they differ. */
export const commonFolderOf = ([{ folderId }, ...others]) =>
  others.every((other) => other.folderId === folderId) ? folderId : undefined;
