import { extractInputLimits } from './inputLimits';

test('extracts the limits of required and nullable fields', () => {
  const properties = {
    name: { type: 'string', minLength: 1, maxLength: 80 },
    note: { anyOf: [{ type: 'string', maxLength: 500 }, { type: 'null' }] },
    id: { type: 'string' },
  };

  const limits = extractInputLimits({
    components: { schemas: { Edit: { properties }, Empty: {} } },
    paths: {},
  });

  expect(limits).toEqual({
    Edit: { name: { minLength: 1, maxLength: 80 }, note: { maxLength: 500 } },
  });
});

test("extracts the limits of an operation's parameters", () => {
  const get = {
    operationId: 'list_rows',
    parameters: [{ name: 'limit', schema: { maximum: 200 } }],
  };

  const limits = extractInputLimits({
    components: { schemas: {} },
    paths: { '/rows': { get } },
  });

  expect(limits).toEqual({ list_rows: { limit: { maximum: 200 } } });
});
