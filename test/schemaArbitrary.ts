import * as fc from 'fast-check';
import mapValues from 'lodash/mapValues';
import { z } from 'zod';

/** Characters that matter to JSON or to UTF-8, and an unpaired surrogate. */
const TEXT_UNITS = [...'aZ "\\/,:{}[]\n\r\0ü検🔩\uFEFF\u2028', '\uD800'];

function createNumberArbitrary(node) {
  const min = node.minimum ?? node.exclusiveMinimum ?? -1e9;
  const max = node.maximum ?? 1e9;
  const minExcluded = 'exclusiveMinimum' in node;
  if (node.type === 'integer') return fc.integer({ min: minExcluded ? min + 1 : min, max });
  // JSON has no negative zero.
  return fc.double({ min, max, minExcluded, noNaN: true }).map((value) => value + 0);
}

function createStringArbitrary({ format, pattern, minLength = 0 }) {
  if (format === 'date-time') {
    const range = { min: new Date('2020-01-01'), max: new Date('2040-01-01'), noInvalidDate: true };
    return fc.date(range).map((date) => date.toISOString());
  }
  if (pattern) return fc.uuid().map((id) => (RegExp(pattern).test(id) ? id : `${id}.mp4`));
  return fc.string({ unit: fc.constantFrom(...TEXT_UNITS), minLength });
}

function createNodeArbitrary(node) {
  const alternatives = node.oneOf ?? node.anyOf;
  if (alternatives) return fc.oneof(...alternatives.map(createNodeArbitrary));
  if ('const' in node) return fc.constant(node.const);
  if (node.enum) return fc.constantFrom(...node.enum);
  if (node.properties) {
    const requiredKeys = node.required ?? [];
    return fc.record(mapValues(node.properties, createNodeArbitrary), { requiredKeys });
  }
  switch (node.type) {
    case 'object':
      return fc.dictionary(fc.uuid(), createNodeArbitrary(node.additionalProperties), {
        maxKeys: 2,
      });
    case 'array': {
      const minLength = node.minItems ?? 0;
      const maxLength = Math.max(minLength, 3);
      return fc.array(createNodeArbitrary(node.items), { minLength, maxLength });
    }
    case 'string':
      return createStringArbitrary(node);
    case 'integer':
    case 'number':
      return createNumberArbitrary(node);
    case 'boolean':
      return fc.boolean();
    default:
      throw new Error(`No arbitrary for the JSON schema ${JSON.stringify(node)}`);
  }
}

/** Generates every field of `schema`, including any added later. Refinements are not applied. */
export function createSchemaArbitrary(schema) {
  return createNodeArbitrary(z.toJSONSchema(schema));
}

/** The paths of all fields of `schema`, such as `elements.stops.interval`. */
export function listFieldPaths(schema) {
  function listPaths(node, prefix) {
    const children = node.oneOf ?? node.anyOf ?? (node.items ? [node.items] : undefined);
    if (children) return children.flatMap((child) => listPaths(child, prefix));
    return Object.entries(node.properties ?? {}).flatMap(([name, child]) => [
      prefix + name,
      ...listPaths(child, `${prefix}${name}.`),
    ]);
  }
  return [...new Set(listPaths(z.toJSONSchema(schema), ''))];
}
