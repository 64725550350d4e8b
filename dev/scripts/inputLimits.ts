type JsonSchema = Record<string, unknown> & {
  anyOf?: JsonSchema[];
  properties?: Record<string, JsonSchema>;
};

export interface OpenApiDocument {
  components: { schemas: Record<string, JsonSchema> };
  paths: Record<
    string,
    Record<
      string,
      {
        operationId: string;
        parameters?: { name: string; schema: JsonSchema }[];
      }
    >
  >;
}

const LIMIT_KEYWORDS = [
  'minLength',
  'maxLength',
  'minimum',
  'maximum',
  'exclusiveMinimum',
  'exclusiveMaximum',
  'minItems',
  'maxItems',
  'pattern',
];

function omitEmptyValues(entries: [string, object][]): object {
  return Object.fromEntries(
    entries.filter(([, value]) => Object.keys(value).length > 0),
  );
}

function extractFieldLimits(field: JsonSchema): object {
  // A nullable field declares its limits inside an anyOf variant.
  const keywords = [field, ...(field.anyOf ?? [])].flatMap(Object.entries);
  return Object.fromEntries(
    keywords.filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword)),
  );
}

function extractLimitsByField(fields: [string, JsonSchema][]): object {
  return omitEmptyValues(
    fields.map(([name, field]) => [name, extractFieldLimits(field)]),
  );
}

/** Returns validation keywords by schema name or operation id, then by field. */
export function extractInputLimits(document: OpenApiDocument): object {
  const schemaLimits = Object.entries(document.components.schemas).map(
    ([name, schema]): [string, object] => [
      name,
      extractLimitsByField(Object.entries(schema.properties ?? {})),
    ],
  );
  const parameterLimits = Object.values(document.paths)
    .flatMap(pathItem => Object.values(pathItem))
    .map(({ operationId, parameters = [] }): [string, object] => [
      operationId,
      extractLimitsByField(
        parameters.map(({ name, schema }) => [name, schema]),
      ),
    ]);
  return omitEmptyValues([...schemaLimits, ...parameterLimits]);
}
