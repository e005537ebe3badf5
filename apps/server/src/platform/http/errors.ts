import { phrase, Refusal, refuse, type Language } from '@dms/domain/core';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDiskFull, isOutage } from '../database';

export const languageOf = (request: FastifyRequest): Language =>
  request.headers['accept-language']?.startsWith('hi') ? 'hi' : 'en';

const fault = phrase('Something went wrong on the server. Try again', 'सर्वर पर कुछ गड़बड़ हुई। फिर कोशिश करें');

function refusalFor(error: FastifyError): Refusal | undefined {
  if (error instanceof Refusal) return error;
  if (error.statusCode === 413) return refuse.tooLarge();
  if (error.statusCode && error.statusCode < 500) return refuse.malformed();
  if (isDiskFull(error)) return refuse.diskFull();
  return isOutage(error) ? refuse.unavailable() : undefined;
}

export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const language = languageOf(request);
  const refusal = refusalFor(error);
  if (!refusal || refusal.status >= 500)
    request.log.error({ err: error, route: request.routeOptions.url }, 'Request failed');
  if (refusal?.code === 'tooFast') void reply.header('retry-after', 60);
  void reply
    .code(refusal?.status ?? 500)
    .send(refusal?.toBody(language) ?? { code: 'fault', message: fault[language] });
}
