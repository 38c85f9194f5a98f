import { equalBytes } from '@noble/curves/utils.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import {
  decodeMessage,
  DownloadFile,
  MAX_PAGE_LENGTH,
  type Page,
} from '@wegbaken/contracts/controller';
import type { ControllerClient } from '../../types/controllerClient';
import { decodeCatalogue, MAX_CATALOGUE_LENGTH } from './catalogueDecoding';
import type { HandshakeResult } from './handshake';
import { decompressData } from './payloadEncoding';
import type { RequestChannel } from './requestChannel';
import { decodeUploadPayload, getMaxPayloadLength } from './uploadPayload';

/** With its headers a page fills at most 8 packets, which bounds the delay of an acknowledgement behind it. */
const DATA_PACKETS_PER_PAGE = 6;

/** The hash, the encoding and the protobuf tags of a DownloadFile. */
const MAX_FILE_OVERHEAD = 64;

type DownloadRequestType = 'getContent' | 'getCatalogue';

export function createDownloader(
  channel: RequestChannel,
  { info, uploadParameters }: HandshakeResult,
  waitUntilIdle: () => Promise<void>,
): Pick<ControllerClient, 'readContent' | 'readCatalogue'> {
  const pageLength = Math.min(
    DATA_PACKETS_PER_PAGE * uploadParameters.maxPacketLength,
    MAX_PAGE_LENGTH,
  );

  async function readPage(
    requestType: DownloadRequestType,
    offset: number,
  ): Promise<Page | null> {
    // A page would delay acknowledgements and upload progress, which share its characteristic.
    await waitUntilIdle();
    const { outcome, response } = await channel.sendRequest({
      $case: requestType,
      value: { offset, maxLength: pageLength },
    });
    if (outcome.result !== 'ok' || response?.body?.$case !== 'page') {
      return null;
    }
    const page = response.body.value;
    const expectedLength = Math.min(pageLength, page.totalLength - offset);
    return page.data.length === expectedLength ? page : null;
  }

  async function readPages(
    requestType: DownloadRequestType,
    maxFileLength: number,
  ): Promise<Uint8Array | null> {
    const firstPage = await readPage(requestType, 0);
    if (firstPage === null || firstPage.totalLength > maxFileLength) {
      return null;
    }
    const bytes = new Uint8Array(firstPage.totalLength);
    bytes.set(firstPage.data);
    for (let offset = pageLength; offset < bytes.length; offset += pageLength) {
      const page = await readPage(requestType, offset);
      if (page?.totalLength !== bytes.length) {
        return null;
      }
      bytes.set(page.data, offset);
    }
    return bytes;
  }

  /** The hash also detects a file that was replaced between two pages. */
  async function readVerifiedFile(
    requestType: DownloadRequestType,
    maxDataLength: number,
  ): Promise<{ data: Uint8Array; hash: string } | null> {
    const bytes = await readPages(
      requestType,
      maxDataLength + MAX_FILE_OVERHEAD,
    );
    const file = bytes && decodeMessage(DownloadFile, bytes);
    if (file === null) {
      return null;
    }
    const data = decompressData(file.data, file.encoding, maxDataLength);
    return data !== null && equalBytes(sha256(data), file.hash)
      ? { data, hash: bytesToHex(file.hash) }
      : null;
  }

  return {
    async readContent(contentHash) {
      const file = await readVerifiedFile(
        'getContent',
        getMaxPayloadLength(info.displaySize),
      );
      return file?.hash === contentHash
        ? decodeUploadPayload(file.data, info.displaySize)
        : null;
    },
    async readCatalogue() {
      const file = await readVerifiedFile('getCatalogue', MAX_CATALOGUE_LENGTH);
      return file && decodeCatalogue(file.data);
    },
  };
}
