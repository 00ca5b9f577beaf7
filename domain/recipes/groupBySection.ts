export interface Section<T> {
  title: string | null;
  /** The index of the section's first row among all rows. */
  startIndex: number;
  rows: T[];
}

/** Groups consecutive ingredients or steps that have the same section heading. */
export function groupBySection<T extends { section: string | null }>(rows: T[]): Section<T>[] {
  const sections: Section<T>[] = [];
  rows.forEach((row, index) => {
    const lastSection = sections[sections.length - 1];
    if (lastSection?.title === row.section) {
      lastSection.rows.push(row);
    } else {
      sections.push({ title: row.section, startIndex: index, rows: [row] });
    }
  });
  return sections;
}
