import fc from "fast-check";

export const operationsIn = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
  );

const AWKWARD_TEXT = [
  ...[
    "",
    " ",
    "\0",
    "a\0b",
    "\ud800",
    "%",
    "_",
    "\\",
    "'; drop table posts; --",
    "<script>",
    "\r\nX: y",
  ],
  ...[
    "__proto__",
    "constructor",
    "toString",
    "null",
    "NaN",
    "-1",
    "1e999",
    "9".repeat(30),
    "q̓",
    "ᐊᐱᐦ",
    "\uffff",
  ],
  ...["2027-02-30", "0000-01-01T00:00:00Z", "9999-12-31T23:59:59Z", "2027-01-01T00:00:00+23:59"],
  ...[
    "1900-01-01T00:00:00Z",
    "2199-12-31T23:59:59Z",
    "../secret.key",
    "x".repeat(3000),
    "a ".repeat(300),
  ],
  ...["9999999999999999", "-9999999999999999", "1.5"].map(
    (at) => `${at}_${"0".repeat(8)}-0000-4000-8000-${"0".repeat(12)}`,
  ),
];
const AWKWARD = fc.oneof(
  { weight: 6, arbitrary: fc.constantFrom(...AWKWARD_TEXT) },
  {
    weight: 2,
    arbitrary: fc.constantFrom(null, true, 0, -1, 0.5, 2 ** 31, 2 ** 53 - 1, 1e308, [], {}, [[]]),
  },
  fc.string({ unit: "binary" }),
  fc.jsonValue({ maxDepth: 2 }),
);

const PLAIN = {
  email: ["member@example.org", "new@example.org", "nobody@example.org"],
  code: ["123456"],
  timeZone: ["America/Toronto"],
  phone: ["250-555-0100"],
  q: ["feast", "wren"],
  cursor: [""],
};
const RECORDS = [
  [/group/i, "group"],
  [/user/i, "user"],
  [/alert-updates|delivery|alerts/, "alert"],
  [/messageId/, "alertUpdate"],
  [/^formId|forms/, "form"],
  [/submissions/, "submission"],
  [/requests/, "request"],
  [/tickets/, "ticket"],
  [/notifications|throughId/, "notification"],
  [/documentKey/, "paper"],
  [/Keys?$|media/, "photo"],
];

/** Input that mostly fits `schema` and names real records, so that its faults reach past validation. */
export function nearlyValid(schema, name, ids) {
  const record = RECORDS.find(([pattern]) => pattern.test(name))?.[1];
  const anyId = fc.constantFrom(...Object.values(ids));
  const within = (inner, innerName = name) => nearlyValid(inner, innerName, ids);

  function fitting() {
    const options =
      schema.anyOf ??
      schema.oneOf ??
      (schema.type?.map && schema.type.map((type) => ({ ...schema, type })));
    if (options) return fc.oneof(...options.map((option) => within(option)));
    if (schema.enum || "const" in schema)
      return fc.constantFrom(...(schema.enum ?? [schema.const]));
    if (PLAIN[name]) return fc.constantFrom(...PLAIN[name]);
    if (schema.type === "null") return fc.constant(null);
    if (schema.type === "boolean") return fc.boolean();
    if (schema.type === "array") return fc.array(within(schema.items), { maxLength: 2 });
    if (/integer|number/.test(schema.type)) return fc.nat(3);
    if (schema.properties) {
      const properties = Object.entries(schema.properties).map(([key, inner]) => [
        key,
        within(inner, key),
      ]);
      return fc.record(Object.fromEntries(properties), { requiredKeys: schema.required ?? [] });
    }
    if (schema.type === "object") {
      const keys = schema.propertyNames?.enum ?? [
        "name",
        "count",
        "day",
        "colours",
        "proof",
        "constructor",
      ];
      return fc.dictionary(fc.constantFrom(...keys), within(schema.additionalProperties), {
        maxKeys: 3,
      });
    }
    if (schema.format === "date") return fc.constantFrom("2020-02-29", "2199-12-31");
    if (schema.format === "date-time")
      return fc.constantFrom("2020-01-01T00:00:00Z", "2150-06-01T12:00:00-07:00");
    if (schema.format === "uuid" || /^\/|Keys?$/.test(name)) {
      return fc.oneof({ weight: 4, arbitrary: fc.constant(ids[record ?? "post"]) }, anyId);
    }
    return fc.oneof(fc.lorem({ mode: "sentences" }), fc.lorem({ maxCount: 3 }));
  }
  return fc.oneof({ weight: 12, arbitrary: fitting() }, AWKWARD);
}
