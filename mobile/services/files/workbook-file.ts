/** A file that the user chose, in the form that this platform's FormData uploads. */
export interface PickedFile {
  name: string;
  size?: number;
  part: Blob | { uri: string; name: string; type: string };
}

export interface DownloadedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}
