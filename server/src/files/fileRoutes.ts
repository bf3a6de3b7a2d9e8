import { randomUUID } from 'node:crypto';
import multipart from '@fastify/multipart';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { idSchema } from '../../../domain/fields';
import type { Dependencies } from '../dependencies';
import { Refusal } from '../http/refusal';
import { uploadedBytes } from './uploadedBytes';
import { storeUpload } from './uploads';

const uploadQuerySchema = z.object({ teamId: idSchema, id: idSchema.default(() => randomUUID()) });
const fileParamsSchema = z.object({ id: idSchema });

export async function fileRoutes(app: FastifyInstance, dependencies: Dependencies): Promise<void> {
  const { database, files } = dependencies;
  app.register(multipart);

  app.post('/files', async (request) => {
    const { teamId, id } = uploadQuerySchema.parse(request.query);
    const content = uploadedBytes(request);
    await storeUpload(dependencies, request.caller.id, { teamId, id, content });
    return { storageKey: id };
  });

  app.get('/files/:id', async ({ caller, params }, reply) => {
    const upload = await database.uploads.findFor(caller.id, fileParamsSchema.parse(params).id);
    const content = upload && (await files.read(upload));
    if (!content) throw new Refusal(404, 'This file is not on the server.');

    // Never with the uploader's name or type, which could make a browser run it.
    return reply
      .type('application/octet-stream')
      .header('content-disposition', `attachment; filename="${upload.id}"`)
      .header('content-length', upload.sizeBytes)
      .send(content);
  });
}
