export interface TextFile {
  readonly name: string;
  readonly text: string;
}

export interface CopiedFile {
  readonly name: string;
  readonly uri: string;
}

export interface Parcel {
  /** Names the folder, when the files go into one. */
  readonly name: string;
  readonly tables: readonly TextFile[];
  readonly photos: readonly CopiedFile[];
}

/** A share sheet does not say whether the user went through with it, hence `offered`. */
export type Delivery = "offered" | "saved-to-folder" | "downloaded" | "cancelled";
