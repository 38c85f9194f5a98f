import {
  fragmentMessage,
  Response,
  ResultCode,
} from '@wegbaken/contracts/controller';
import type { FirmwareContext, PeripheralLink } from './firmwareContext';
import type { DisplayedContent } from './vehicleState';

/** Writes one connection's `response` characteristic. */
export interface ResponseSender {
  /** Sends a response without a status. */
  sendResponse(
    requestId: number,
    result: ResultCode,
    body?: Response['body'],
  ): void;
  /** Sends `result` with the current status. */
  sendAcknowledgement(requestId: number, result: ResultCode): void;
  /** Runs `execute` and acknowledges its result. That replaces the notification of the change. */
  executeAndAcknowledge(
    requestId: number,
    execute: () => ResultCode,
  ): ResultCode;
  notifyStatus(): void;
  /** Selects the short form of `Status.display` for as long as `content` is displayed. */
  setOwnContent(ownContent: OwnContent | null): void;
}

interface OwnContent {
  requestId: number;
  content: DisplayedContent;
}

export function createResponseSender(
  context: FirmwareContext,
  link: PeripheralLink,
): ResponseSender {
  let ownContent: OwnContent | null = null;
  let isExecuting = false;

  function writeMessage(response: Response): void {
    const message = Response.encode(response).finish();
    for (const packet of fragmentMessage(message, link.maxPacketLength)) {
      link.notifyPacket(packet);
    }
  }

  function sendAcknowledgement(requestId: number, result: ResultCode): void {
    const { content } = context.vehicle.state$.value;
    const status = context.takeStatus(
      ownContent?.content === content ? ownContent.requestId : null,
    );
    writeMessage({ requestId, result, status, body: undefined });
  }

  return {
    sendResponse: (requestId, result, body) =>
      writeMessage({ requestId, result, status: undefined, body }),
    sendAcknowledgement,
    executeAndAcknowledge(requestId, execute) {
      isExecuting = true;
      const result = execute();
      isExecuting = false;
      sendAcknowledgement(requestId, result);
      return result;
    },
    notifyStatus() {
      if (!isExecuting) {
        sendAcknowledgement(0, ResultCode.UNSPECIFIED);
      }
    },
    setOwnContent(value) {
      ownContent = value;
    },
  };
}
