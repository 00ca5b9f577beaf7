import type { NetworkMonitor } from '../deviceServices';
import type { FileDirectory, TransferRequest, UploadResponse } from '../fileStore';
import { formatFileName, formatImageUrl, type ImageSize } from './imageFiles';

const IDLE_TIMEOUT_MS = 30_000;
const MAX_DOWNLOAD_BYTES = 20 * 1024 * 1024;

export interface ImageTransportOptions {
  apiUrl: string;
  token: string;
  networkMonitor: NetworkMonitor;
}

type TransferControls = Pick<TransferRequest, 'signal' | 'onProgress'>;

/** Moves image files over HTTP. Its methods reject if no complete response arrives. */
export class ImageTransport {
  private readonly activeTransfers = new Map<AbortController, Promise<unknown>>();
  private isClosed = false;

  constructor(
    private readonly directory: FileDirectory,
    private readonly options: ImageTransportOptions,
  ) {}

  isAvailable(): boolean {
    return !this.isClosed && this.options.networkMonitor.isOnline();
  }

  /** Returns the HTTP status. */
  downloadFromApi(imageId: string, size: ImageSize): Promise<number> {
    const path = formatImageUrl(imageId) + (size === 'thumbnail' ? '/thumbnail' : '');
    return this.runTransfer(MAX_DOWNLOAD_BYTES, controls =>
      this.directory.downloadFile(formatFileName(imageId, size), {
        ...controls,
        ...this.createApiRequest(path),
      }),
    );
  }

  /** Stores `url` as the original of `imageId`, sending no token. Returns the HTTP status. */
  downloadFromThirdParty(imageId: string, url: string): Promise<number> {
    return this.runTransfer(MAX_DOWNLOAD_BYTES, controls =>
      this.directory.downloadFile(formatFileName(imageId, 'original'), {
        ...controls,
        url,
        headers: {},
      }),
    );
  }

  uploadOriginal(imageId: string): Promise<UploadResponse> {
    return this.runTransfer(Infinity, controls =>
      this.directory.uploadFile(formatFileName(imageId, 'original'), {
        ...controls,
        ...this.createApiRequest('/images'),
        fields: { id: imageId },
      }),
    );
  }

  /** Aborts the active transfers, waits for them to end, and rejects all later ones. */
  async close(): Promise<void> {
    this.isClosed = true;
    this.activeTransfers.forEach((_, controller) => controller.abort());
    await Promise.allSettled(this.activeTransfers.values());
  }

  private createApiRequest(path: string): Pick<TransferRequest, 'url' | 'headers'> {
    const { apiUrl, token } = this.options;
    return { url: apiUrl + path, headers: { Authorization: `Bearer ${token}` } };
  }

  /** Aborts the transfer if it stalls or exceeds `maxBytes`. */
  private async runTransfer<Result>(
    maxBytes: number,
    startTransfer: (controls: TransferControls) => Promise<Result>,
  ): Promise<Result> {
    if (!this.isAvailable()) {
      throw new Error('Image transfers are unavailable while offline or after close().');
    }
    const controller = new AbortController();
    const startIdleTimer = () => setTimeout(() => controller.abort(), IDLE_TIMEOUT_MS);
    let idleTimer = startIdleTimer();
    const transfer = startTransfer({
      signal: controller.signal,
      onProgress(transferredBytes) {
        clearTimeout(idleTimer);
        idleTimer = startIdleTimer();
        if (transferredBytes > maxBytes) {
          controller.abort();
        }
      },
    });
    this.activeTransfers.set(controller, transfer);
    try {
      return await transfer;
    } finally {
      clearTimeout(idleTimer);
      this.activeTransfers.delete(controller);
    }
  }
}
