import express from 'express';

/**
 * Hosts `handler` as the Cloud Functions runtime does: it parses JSON, text and form bodies of any
 * size first, keeps the bytes in `rawBody`, and itself answers malformed JSON with an HTML 400.
 */
export function createFunctionsHost(handler) {
  const options = {
    limit: '1024mb',
    verify: (request, _response, rawBody) => Object.assign(request, { rawBody }),
  };
  return express().use(
    express.json(options),
    express.text(options),
    express.urlencoded({ ...options, extended: true }),
    express.raw({ ...options, type: '*/*' }),
    (request, response) => handler(request, response),
  );
}
