import {createWriteStream} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import express from 'express';
import {toEngineError} from '../../engine/errors.js';
import {
  createTemporaryPath,
  getUri,
  resolveUri,
  TEMPORARY_URI,
} from '../../engine/library/dataFiles.js';
import {PROJECTS_URI} from '../../engine/library/projectLayout.js';

/** The two things that stream: picked files in, and audio for the player out. */
export const createFileRoutes = runtime => {
  const router = express.Router();

  router.post('/staged-files', async (request, response) => {
    const path = await createTemporaryPath(runtime);
    try {
      await pipeline(
        request,
        createWriteStream(path, {highWaterMark: 2 ** 22}),
      );
      response.json({stagedUri: getUri(runtime, path)});
    } catch (error) {
      await runtime.files.remove(path);
      response
        .status(500)
        .json({code: toEngineError(error).code, message: error.message});
    }
  });

  for (const uri of [PROJECTS_URI, TEMPORARY_URI]) {
    router.use(
      `/data/${uri}`,
      express.static(resolveUri(runtime, uri), {fallthrough: false}),
    );
  }
  return router;
};
