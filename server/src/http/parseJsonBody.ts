import express, { type RequestHandler } from 'express';

/** Applies after decompression. */
const MAX_BODY_SIZE = '5mb';

/**
 * The app labels gzipped JSON with this media type, because React Native on Android removes the
 * Content-Encoding header from a request with a binary body.
 */
export const GZIP_MEDIA_TYPE = 'application/gzip';

const markGzipEncoding: RequestHandler = (request, _response, next) => {
  if (request.is(GZIP_MEDIA_TYPE)) request.headers['content-encoding'] = 'gzip';
  next();
};

export const parseJsonBody: RequestHandler[] = [
  markGzipEncoding,
  express.json({ limit: MAX_BODY_SIZE, type: ['application/json', GZIP_MEDIA_TYPE] }),
];
