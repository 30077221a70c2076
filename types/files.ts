export type FileKind = 'png' | 'pdf' | 'json';

export interface ExportFile {
  /** The file name, with its extension. */
  name: string;
  kind: FileKind;
  bytes: Uint8Array;
}

export type SaveResult = 'saved' | 'cancelled';

export type PickResult =
  { status: 'picked'; bytes: Uint8Array } | { status: 'cancelled' } | { status: 'too-large' };

export type ExportAction = 'save' | 'share';

export interface FileExport {
  save: () => void;
  share: () => void;
  busyAction: ExportAction | null;
}
