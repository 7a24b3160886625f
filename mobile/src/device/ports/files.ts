export interface PickedFile {
  name: string;
  /** Where an image can show it from. */
  uri: string;
  /** The body for a route with `upload`. It can be sent more than once. */
  form: FormData;
}

export interface TextFile {
  name: string;
  mimeType: string;
  /** Written as UTF-8, exactly as given. */
  text: string;
}

/** The pickers resolve to null when the person cancels. All reject when the device fails. */
export interface Files {
  pickPhoto(): Promise<PickedFile | null>;
  pickDocument(): Promise<PickedFile | null>;
  /** Lets the person save the file or send it on. */
  share(file: TextFile): Promise<void>;
  /** Deletes the copies that sharing has left on the phone. */
  forgetShared(): Promise<void>;
}
