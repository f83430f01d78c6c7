/** Helpers for a workbook that xlsx has parsed. */

/** Returns the cell in `column` of the first row whose column A holds `label`, with its address. */
export function findCell(workbook, sheetName, label, column = 'B') {
  const sheet = workbook.Sheets[sheetName];
  const labelAddress = Object.keys(sheet).find(
    (key) => /^A\d+$/.test(key) && sheet[key].v === label,
  );
  if (!labelAddress) throw new Error(`Sheet ${sheetName} has no row with the label ${label}`);
  const address = column + labelAddress.slice(1);
  return { ...sheet[address], address };
}

export function listFormulaCells(workbook) {
  return Object.entries(workbook.Sheets).flatMap(([sheetName, sheet]) =>
    Object.entries(sheet)
      .filter(([, cell]) => cell.f)
      .map(([address, { f, v }]) => ({ sheetName, address, formula: f, value: v })),
  );
}
