import sql, { raw } from 'sql-template-tag';

function convertToColumnName(property) {
  return property.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);
}

/**
 * Builds the SQL for writing many rows at once. `types` maps each property to its SQL type, and its
 * column has the same name in snake case.
 */
export function defineColumns(types) {
  const columns = Object.entries(types).map(([property, type]) => ({
    property,
    type,
    name: convertToColumnName(property),
  }));
  const formatList = (formatColumn) => raw(columns.map(formatColumn).join(', '));
  const definition = formatList(({ property, type }) => `"${property}" ${type}`);
  return {
    names: formatList(({ name }) => name),
    selectList: formatList(({ name, property }) => `${name} AS "${property}"`),
    /** The assignments of `ON CONFLICT … DO UPDATE SET`. */
    conflictAssignments: formatList(({ name }) => `${name} = excluded.${name}`),
    qualifyNames: (relation) => formatList(({ name }) => `${relation}.${name}`),
    selectRows: (rows) =>
      sql`SELECT * FROM json_to_recordset(${JSON.stringify(rows)}) AS input(${definition})`,
  };
}
