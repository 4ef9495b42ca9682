import openApi from '../../server/openapi.json';

const { schemas } = openApi.components;

function matchesSchema(value, schema) {
  if (schema.anyOf) return schema.anyOf.some((option) => matchesSchema(value, option));
  if (schema.enum) return schema.enum.includes(value);
  if (schema.const) return value === schema.const;
  if (schema.type === 'null') return value === null;
  if (schema.type === 'integer') {
    return Number.isInteger(value) && value >= schema.minimum && value <= schema.maximum;
  }
  if (schema.type !== 'string') return typeof value === schema.type;

  const { minLength = 0, maxLength = Infinity, pattern = '' } = schema;
  if (typeof value !== 'string' || !new RegExp(pattern).test(value)) return false;
  const { length } = [...value];
  return length >= minLength && length <= maxLength;
}

/** The fields of `record` that are missing, unknown or invalid according to the OpenAPI file. */
export function listInvalidFields(record) {
  const reference = schemas.SyncRecord.discriminator.mapping[record.type];
  if (!reference) return ['type'];

  const { properties } = schemas[reference.split('/').pop()];
  return Object.keys({ ...properties, ...record }).filter(
    (field) => !properties[field] || !matchesSchema(record[field], properties[field]),
  );
}
