import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import Ajv from 'ajv/dist/2020';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

const { paths, components } = parse(
  fs.readFileSync(path.resolve(__dirname, '../../../docs/openapi.yaml'), 'utf8'),
);

const ajv = addFormats(new Ajv({ strict: false })).addSchema({ components }, 'api');

export const documentedOperations = Object.entries(paths).flatMap(([template, { parameters, ...methods }]) =>
  Object.entries(methods).map(([method, { responses }]) => ({
    method: method.toUpperCase(),
    template,
    pattern: new RegExp(`^${template.replace(/{\w+}/g, '[^/]+')}/?$`, 'i'),
    responses,
  })),
);

export const findOperation = (method, url) =>
  documentedOperations.find((each) => each.method === method && each.pattern.test(url.split('?')[0]));

/** Fails unless a JSON response has a documented status, and exactly the documented fields. */
export function checkAgainstOpenApi(method, url, { status, headers, body }) {
  if (!headers['content-type']?.includes('json')) return;
  const operation = findOperation(method, url);
  // The web app's own JSON files are not part of the API.
  if (!operation && status < 400) return;
  const response = status < 400 ? operation.responses[status] : components.responses.Refusal;
  const schema = response?.content?.['application/json']?.schema;
  assert.ok(schema, `openapi.yaml has no JSON ${status} for ${method} ${url}`);
  const conforms = ajv.getSchema(`api${schema.$ref}`);
  if (!conforms(body)) {
    assert.fail(`${method} ${url} differs from openapi.yaml: ${JSON.stringify(conforms.errors)}`);
  }
}
