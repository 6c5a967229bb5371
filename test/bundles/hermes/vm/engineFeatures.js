// Supplies what the phone's Hermes has and version 0.12 lacks. Add nothing that a phone lacks.

function defineMethod(target, name, value) {
  Object.defineProperty(target, name, { value, configurable: true, writable: true });
}

function getItemAt(index) {
  return this[index < 0 ? this.length + index : index];
}

for (const type of [Array, String, Object.getPrototypeOf(Uint8Array)]) {
  defineMethod(type.prototype, 'at', getItemAt);
}

globalThis.WeakRef = class {
  constructor(target) {
    this.deref = () => target;
  }
};

globalThis.AggregateError = class extends Error {
  constructor(errors, message) {
    super(message);
    this.errors = [...errors];
  }
};

globalThis.TextEncoder = class {
  encode(text = '') {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
};

// A phone has these three constructors and no others. Their output here is not localized.
globalThis.Intl = {
  Collator: class {
    compare = (first, second) => first.localeCompare(second);
  },
  DateTimeFormat: class {
    format = (date) => new Date(date).toISOString();
    resolvedOptions = () => ({ locale: 'en-US', timeZone: 'UTC' });
  },
  NumberFormat: class {
    format = String;
  },
};

// Matches an escape, a character class, or the start of a capturing group with its optional name.
const GROUP_TOKEN = /\\.|\[(?:\\.|[^\]])*\]|(\()(?:\?<(\w+)>|(?!\?))/g;
const NativeRegExp = RegExp;

/** Babel compiles the named groups of a literal, but not those of a pattern built at run time. */
function createRegExp(pattern, flags) {
  if (typeof pattern !== 'string' || !/\(\?<\w/.test(pattern)) {
    return new NativeRegExp(pattern, flags);
  }
  const groupNames = [];
  const unnamedPattern = pattern.replace(GROUP_TOKEN, (token, groupStart, name) => {
    if (groupStart) {
      groupNames.push(name);
    }
    return groupStart ?? token;
  });
  const regExp = new NativeRegExp(unnamedPattern, flags);
  regExp.exec = (text) => {
    const match = NativeRegExp.prototype.exec.call(regExp, text);
    if (match) {
      const groups = groupNames.map((name, index) => [name, match[index + 1]]);
      match.groups = Object.fromEntries(groups.filter(([name]) => name));
    }
    return match;
  };
  return regExp;
}

createRegExp.prototype = NativeRegExp.prototype;
globalThis.RegExp = createRegExp;
