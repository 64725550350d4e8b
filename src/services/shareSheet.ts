export interface SharedFile {
  /** The file name without `extension`. */
  baseName: string;
  extension: string;
  mimeType: string;
  content: Blob;
}

export interface ShareSheet {
  /** Shows the system's share sheet. Dismissing it is not an error. */
  shareFile(file: SharedFile): Promise<void>;
}
