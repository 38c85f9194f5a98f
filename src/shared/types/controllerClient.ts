import type { Observable } from 'rxjs';
import type { Frame } from './animation';
import type { Catalogue } from './catalogue';
import type { Command, CommandOutcome } from './command';
import type { DisplaySize } from './displaySize';
import type { StatusSnapshot } from './status';

/** What the handshake reports. */
export interface ControllerInfo {
  serialNumber: string;
  name: string;
  displaySize: DisplaySize;
  firmware: string;
  catalogueVersion: number;
}

/** Content that is encoded, hashed and compressed ahead of Send. */
export interface PreparedUpload extends DisplaySize {
  contentId: string;
  contentName: string;
  /** SHA-256 of `rawPayload`, in hexadecimal. */
  contentHash: string;
  rawPayload: Uint8Array;
  deflatedPayload: Uint8Array;
}

/** Every command except showing content, which needs an upload. */
export type SimpleCommand =
  | Exclude<Command, { type: 'display' }>
  | { type: 'display'; payload: { action: 'blank' } };

/** One authorized connection. No promise rejects, and each settles when the connection closes. */
export interface ControllerClient {
  info: ControllerInfo;
  /**
   * Replays the latest status, never emits an older one, and completes when the connection closes.
   * The status in an acknowledgement is emitted before the command's promise resolves.
   */
  status$: Observable<StatusSnapshot>;
  /** Requests the status, which arrives on `status$`. */
  refreshStatus(): Promise<CommandOutcome>;
  sendCommand(command: SimpleCommand): Promise<CommandOutcome>;
  /** `onProgress` receives the acknowledged fraction, from 0 to 1. */
  showContent(
    upload: PreparedUpload,
    onProgress: (fraction: number) => void,
  ): Promise<CommandOutcome>;
  /** Resolves with null when the download fails or does not match `contentHash`. */
  readContent(contentHash: string): Promise<Frame[] | null>;
  /** Resolves with null when the download fails or the catalogue is invalid. */
  readCatalogue(): Promise<Catalogue | null>;
}
