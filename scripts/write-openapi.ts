import {readdir, readFile, writeFile} from 'node:fs/promises';
import path from 'node:path';
import {
  toJsonSchema,
  toJsonSchemaDefs,
  type ConversionConfig,
  type JsonSchema,
} from '@valibot/to-json-schema';
import type * as v from 'valibot';
import {saveAvatar} from '@vairolar/core/api/accounts/accounts';
import type {Endpoint} from '@vairolar/core/endpoint';
import {version} from '../server/package.json';

const SOURCE = 'core/src/api';
const TARGET = 'docs/openapi.json';

type Definitions = Record<string, v.GenericSchema>;

const simplify = ({anyOf, required, ...json}: JsonSchema): JsonSchema => {
  const [first, second] = (anyOf ?? []) as JsonSchema[];
  if (
    second?.type === 'null' &&
    typeof first?.type === 'string' &&
    !first.enum
  ) {
    return {...first, ...json, type: [first.type, 'null']};
  }
  // Text that a pipe has split on commas was limited before it became a list.
  if (json.type === 'array' && json.maxLength) {
    return {...json, maxLength: undefined, maxItems: json.maxLength};
  }
  return {
    ...json,
    anyOf: json.type ? undefined : anyOf,
    required: required?.length ? required : undefined,
  };
};

// Cleaning steps and checks written as code have no counterpart, and are left out.
const CONVERSION: ConversionConfig = {
  target: 'draft-2020-12',
  errorMode: 'ignore',
  ignoreActions: ['includes'],
  overrideRef: ({referenceId}) => `#/components/schemas/${referenceId}`,
  overrideSchema: ({valibotSchema, jsonSchema}) =>
    valibotSchema.type === 'date'
      ? {type: 'string', format: 'date-time'}
      : simplify(jsonSchema),
  overrideAction: ({valibotAction: action, jsonSchema}) => {
    const rule = 'requirement' in action ? action.requirement : undefined;
    const extras: Record<string, JsonSchema> = {
      min_code_points: {minLength: Number(rule) || undefined},
      max_code_points: {maxLength: Number(rule)},
      // JSON Schema's own "time" has seconds and a zone.
      iso_time: {format: undefined, pattern: String(rule).slice(1, -2)},
    };
    return {...jsonSchema, ...extras[action.type]};
  },
};

const ONE_FILE = {
  'multipart/form-data': {
    schema: {type: 'object', properties: {file: {contentMediaType: 'image/*'}}},
  },
};

const describe = (call: Endpoint, definitions: Definitions) => {
  const convert = (schema: v.GenericSchema): JsonSchema => ({
    ...toJsonSchema(schema, {...CONVERSION, definitions}),
    $schema: undefined,
    $defs: undefined,
  });
  const parametersIn = (place: string, part?: v.GenericSchema) => {
    // A copy, so that a named schema is spelled out rather than referred to.
    const {properties = {}, required} = part ? convert({...part}) : {};
    return Object.entries(properties).map(([name, schema]) => ({
      name,
      in: place,
      required: required?.includes(name) || undefined,
      explode: (schema as JsonSchema).type === 'array' ? false : undefined,
      schema,
    }));
  };
  const parameters = [
    ...parametersIn('path', call.params),
    ...parametersIn('query', call.query),
  ];
  const isUpload = call.path === saveAvatar.path && call.method === 'PUT';
  const content = isUpload
    ? ONE_FILE
    : call.body && {'application/json': {schema: convert(call.body)}};
  const replyType = call.path.endsWith('.csv')
    ? 'text/csv'
    : 'application/json';
  return {
    summary: call.summary,
    security: call.access === 'public' ? [] : undefined,
    parameters: parameters.length ? parameters : undefined,
    requestBody: content && {required: true, content},
    responses: {
      [call.reply ? 200 : 204]: {
        description: 'Done',
        content: call.reply && {[replyType]: {schema: convert(call.reply)}},
      },
      default: {$ref: '#/components/responses/Refusal'},
    },
  };
};

/** Exported calls become operations, and exported object schemas become named ones. */
const readDescriptions = async () => {
  const calls: {name: string; subject: string; call: Endpoint}[] = [];
  const definitions: Definitions = {};
  const files = await readdir(SOURCE, {recursive: true});
  for (const file of files.filter(name => name.endsWith('.ts')).sort()) {
    const subject = path.basename(file, '.ts');
    const exported = await import(`@vairolar/core/api/${file.slice(0, -3)}`);
    for (const name of Object.keys(exported).sort()) {
      const value = exported[name];
      if (value.method && value.path) {
        calls.push({name, subject, call: value});
      } else if (value.kind === 'schema' && value.type === 'object') {
        definitions[name.replace(/^./, first => first.toUpperCase())] = value;
      }
    }
  }
  return {calls, definitions};
};

const buildDocument = async () => {
  const {calls, definitions} = await readDescriptions();
  const paths: Record<string, Record<string, object>> = {};
  for (const {name, subject, call} of calls) {
    const methods = (paths[call.path.replace(/:(\w+)/g, '{$1}')] ??= {});
    methods[call.method.toLowerCase()] = {
      operationId: name,
      tags: [subject],
      ...describe(call, definitions),
    };
  }
  const refusal = {schema: {$ref: '#/components/schemas/RefusalBody'}};
  return {
    openapi: '3.1.0',
    info: {title: 'Vai Rolar', version},
    security: [{token: []}],
    paths,
    components: {
      securitySchemes: {token: {type: 'http', scheme: 'bearer'}},
      responses: {
        Refusal: {
          description: 'Why not, in the language of Accept-Language',
          content: {'application/json': refusal},
        },
      },
      schemas: toJsonSchemaDefs(definitions, CONVERSION),
    },
  };
};

/** One line for each operation and each named schema, which keeps diffs readable. */
const print = (value: unknown, indent = ''): string => {
  if (indent.length === 6 || value?.constructor !== Object) {
    return JSON.stringify(value);
  }
  const inner = `${indent}  `;
  const lines = Object.entries(value).map(
    ([key, entry]) => `${inner}"${key}": ${print(entry, inner)}`,
  );
  return `{\n${lines.join(',\n')}\n${indent}}`;
};

const main = async () => {
  const text = `${print(await buildDocument())}\n`;
  if (!process.argv.includes('--check')) {
    await writeFile(TARGET, text);
  } else if (text !== (await readFile(TARGET, 'utf8'))) {
    console.error(`${TARGET} is out of date. Run: npm run openapi`);
    process.exitCode = 1;
  }
};

main();
