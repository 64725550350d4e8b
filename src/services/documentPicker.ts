export interface PickedDocument {
  name: string;
  /** Null when the document's provider does not report a size. */
  byteCount: number | null;
  /** Adds the file to an upload without loading its content into JavaScript. */
  appendToForm(form: FormData, fieldName: string): void;
}

export interface DocumentPicker {
  /** Shows the system's file picker. Resolves with null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
}
