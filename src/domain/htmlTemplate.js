import { escapeHtml } from './html';

class Markup {
  constructor(source) {
    this.source = source;
  }

  toString() {
    return this.source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) {
    return value.source;
  }
  if (Array.isArray(value)) {
    return value.map(serializeValue).join('');
  }
  if (value === null || value === undefined || value === false) {
    return '';
  }
  return escapeHtml(String(value));
}

/** Exempts `source` from escaping. It must not contain text that a user entered. */
export function markAsTrusted(source) {
  return new Markup(source);
}

/**
 * A template tag that escapes every value except the result of another `html` template. An array
 * is concatenated, and null, undefined and false are omitted.
 */
export function html(strings, ...values) {
  return new Markup(strings.map((text, index) => text + serializeValue(values[index])).join(''));
}
