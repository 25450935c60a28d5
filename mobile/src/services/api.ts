import type { Endpoint, ReplyOf, RequestOf } from '@saleta/core/contracts/endpoint';

/** The server, as the app sees it. A refusal, or a reply that never comes, is thrown as a `Problem`. */
export interface Api {
  call<E extends Endpoint>(endpoint: E, request: RequestOf<E>): Promise<ReplyOf<E>>;
  upload<E extends Endpoint & { upload: true }>(
    endpoint: E,
    request: RequestOf<E>,
    file: Blob,
  ): Promise<ReplyOf<E>>;
  download<E extends Endpoint & { download: string }>(
    endpoint: E,
    request: RequestOf<E>,
  ): Promise<ArrayBuffer>;
}
