import {
  requestSchemas,
  type CallableName,
  type CallableResponse,
} from '@nofri/contracts/callables';
import {
  onCall,
  type CallableOptions,
  type CallableRequest,
  type HttpsFunction,
} from 'firebase-functions/https';
import { z } from 'zod';

import { createFailure } from './failure';

export type ParsedRequest<Name extends CallableName> = z.output<(typeof requestSchemas)[Name]>;

/** `caller` is a uid, or an IP address for a public callable. */
type Handler<Name extends CallableName> = (
  caller: string,
  request: ParsedRequest<Name>,
) => Promise<CallableResponse<Name>>;

function parseRequest<Name extends CallableName>(name: Name, data: unknown): ParsedRequest<Name> {
  const result = requestSchemas[name].safeParse(data);
  if (!result.success) throw createFailure('invalidRequest', z.prettifyError(result.error));
  return result.data as ParsedRequest<Name>;
}

/** Google's front end appends the peer's address; the client controls every earlier entry. */
function getIpAddress({ rawRequest }: CallableRequest): string {
  return rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
}

export function defineSignedInCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions = {},
): HttpsFunction {
  return onCall(options, ({ auth, data }) => {
    if (!auth) throw createFailure('unauthenticated');
    return handler(auth.uid, parseRequest(name, data));
  });
}

export function definePublicCallable<Name extends CallableName>(
  name: Name,
  handler: Handler<Name>,
  options: CallableOptions,
): HttpsFunction {
  return onCall(options, (request) =>
    handler(getIpAddress(request), parseRequest(name, request.data)),
  );
}
