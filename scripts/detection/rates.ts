interface Rate {
  count: number;
  total: number;
}

/** One row of a report: a rate per classifier name. */
export interface Measure {
  name: string;
  rates: Record<string, Rate>;
}

export function computeRate<Item>(
  items: Item[],
  isCounted: (item: Item) => boolean,
): Rate {
  return {count: items.filter(isCounted).length, total: items.length};
}

/** Formats `measures` as a Markdown table, without those that have no messages. */
export function formatMeasures(measures: Measure[]): string {
  const columns = [
    ...new Set(measures.flatMap(({rates}) => Object.keys(rates))),
  ];
  const header = ['Measure', ...columns];
  const rows = measures
    .filter(({rates}) => Object.values(rates).some(({total}) => total > 0))
    .map(({name, rates}) => [
      name,
      ...columns.map(column => formatRate(rates[column])),
    ]);
  const widths = header.map((_, index) =>
    Math.max(...[header, ...rows].map(row => row[index]?.length ?? 0)),
  );
  return [header, widths.map(width => '-'.repeat(width)), ...rows]
    .map(
      row =>
        `| ${row.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join(' | ')} |`,
    )
    .join('\n');
}

function formatRate(rate: Rate | undefined): string {
  return rate
    ? `${((100 * rate.count) / rate.total).toFixed(1)}% (${rate.count}/${rate.total})`
    : '';
}
