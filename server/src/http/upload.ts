import type { FastifyRequest } from 'fastify';
import { Refusal } from '../refusal';

function tooLarge(maxBytes: number): Refusal {
  const megabytes = maxBytes / 2 ** 20;
  return new Refusal(413, 'too_large', {
    ru: `Файл слишком большой: можно до ${megabytes} МБ`,
    en: `The file is too large: the limit is ${megabytes} MB`,
  });
}

function noFile(): Refusal {
  return new Refusal(400, 'no_file', {
    ru: 'Файл не дошёл. Выберите его ещё раз',
    en: 'The file did not arrive. Choose it again',
  });
}

/** The one file of a route with `upload`. */
export async function readUpload(request: FastifyRequest, maxBytes: number): Promise<Buffer> {
  // A form that is malformed or breaks off is the sender's fault, however the parser words it.
  const part = await request.file({ limits: { fileSize: maxBytes } }).catch(() => undefined);
  const content = await part?.toBuffer().catch(() => undefined);
  // `toBuffer` does not always throw at the limit: it may return the file cut short.
  if (part?.file.truncated) throw tooLarge(maxBytes);
  if (!content) throw noFile();
  return content;
}
