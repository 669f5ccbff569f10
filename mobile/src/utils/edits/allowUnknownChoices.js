import pick from "lodash/pick";

/**
 * A Standard Schema that is the zod `schema`, but lets an enumerated field keep its value in
 * `initialValues`. A later server can have choices that this app does not know.
 */
export function allowUnknownChoices(schema, initialValues = {}) {
  const standardSchema = schema["~standard"];

  async function validate(values) {
    const result = await standardSchema.validate(values);
    const knownChoices = {};
    for (const issue of result.issues ?? []) {
      const fieldName = issue.path.join(".");
      const isUnchanged =
        values[fieldName] && values[fieldName] === initialValues[fieldName];
      if (issue.code === "invalid_enum_value" && isUnchanged)
        knownChoices[fieldName] = issue.options[0];
    }
    const fieldNames = Object.keys(knownChoices);
    if (fieldNames.length === 0) return result;

    const { issues, value } = await standardSchema.validate({
      ...values,
      ...knownChoices,
    });
    return issues
      ? { issues }
      : { value: { ...value, ...pick(values, fieldNames) } };
  }

  return { "~standard": { ...standardSchema, validate } };
}
