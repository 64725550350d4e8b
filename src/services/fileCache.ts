/** Holds the copies of picked statements and of exported files. */
export interface FileCache {
  deleteFiles(): Promise<void>;
}
