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
  try {
    const file = await request.file({ limits: { fileSize: maxBytes } });
    if (file) return await file.toBuffer();
  } catch (error) {
    if (error instanceof request.server.multipartErrors.RequestFileTooLargeError) {
      throw tooLarge(maxBytes);
    }
  }
  throw noFile();
}
