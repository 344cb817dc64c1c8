export const getPersistKey = sliceName => `persist:${sliceName}`;

/**
 * Checks a value written by redux-persist, which holds each field as JSON text.
 * Records that fail `isValidRecord` are left out, so one cannot hide the rest.
 */
export const parsePersistedState = (text, isValidRecord) => {
  const fields = JSON.parse(text);
  const {version} = JSON.parse(fields._persist);
  Object.values(fields).forEach(field => JSON.parse(field));
  if (!isValidRecord) {
    return {version, value: text, isDamaged: false};
  }

  const entries = Object.entries(JSON.parse(fields.byId ?? '{}'));
  const validEntries = entries.filter(
    ([id, record]) => record?.id === id && isValidRecord(record),
  );
  const byId = JSON.stringify(Object.fromEntries(validEntries));
  return {
    version,
    value: JSON.stringify({...fields, byId}),
    isDamaged: validEntries.length < entries.length,
  };
};

export const hasStringFields = (record, fieldNames) =>
  fieldNames.every(name => typeof record[name] === 'string');
