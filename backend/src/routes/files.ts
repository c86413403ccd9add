import { type RequestHandler, Router } from 'express';
import multer from 'multer';

import { FILE_KINDS } from '../../../domain/api/accounts';
import { limits } from '../../../domain/limits';
import { Problem } from '../../../domain/problem';
import { oneOf } from '../../../domain/rules';
import type { Context } from '../context';
import { caller } from '../middleware/authenticate';
import { uploadLimit } from '../middleware/rateLimits';
import { idParam, validate } from '../middleware/validate';
import { readStoredFile, storeUpload } from '../services/files';
import { fileTooLarge } from '../storage/cleanUpload';

const parseForm = multer({
  defParamCharset: 'utf8',
  limits: { fileSize: limits.photoBytes, files: 1, fields: 5, fieldSize: 1000 },
}).single('file');

const readUpload: RequestHandler = (req, res, next) =>
  parseForm(req, res, (error: unknown) => {
    if (!error) return next();
    if (!(error instanceof multer.MulterError && error.code === 'LIMIT_FILE_SIZE')) {
      return next(new Problem('invalid', 'file'));
    }
    next(fileTooLarge(req.body?.kind === 'cv' ? limits.pdfBytes : limits.photoBytes));
  });

export function fileRoutes(context: Context) {
  const router = Router();

  router.post('/files', uploadLimit(context.config), readUpload, async (req, res) => {
    const { kind } = await validate(req.body, { kind: oneOf(FILE_KINDS) });
    if (!req.file) throw new Problem('required', 'file');
    const upload = { kind, name: req.file.originalname, bytes: req.file.buffer };
    res.status(201).json(await storeUpload(context, caller(req).userId, upload));
  });

  router.get('/files/:key', async (req, res) => {
    const file = await readStoredFile(context, caller(req), idParam(req, 'key'));
    if (file.kind === 'photo') res.set('Cache-Control', 'private, max-age=86400');
    res.attachment(file.name).type(file.contentType).send(file.bytes);
  });

  return router;
}
