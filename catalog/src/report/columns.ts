/** Rows as aligned text. Columns that hold only numbers below their heading align right. */
export function columns(rows: readonly (readonly (string | number)[])[]): string {
  const layout = (rows[0] ?? []).map((_, column) => ({
    width: Math.max(...rows.map((row) => String(row[column]).length)),
    isNumeric: rows.slice(1).every((row) => /^[\d.]+$/.test(String(row[column]))),
  }));
  return rows
    .map((row) =>
      layout
        .map(({ width, isNumeric }, column) =>
          String(row[column])[isNumeric ? 'padStart' : 'padEnd'](width),
        )
        .join('  ')
        .trimEnd(),
    )
    .join('\n');
}
