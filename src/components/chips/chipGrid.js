import { COMPARTMENTS } from '@/src/engine/compartments';
import { groupLines } from '@/src/engine/load';
import { BENCH_MARGIN, CHIP_GAP } from '../benchLayout';

/** Lays the chips out in groups of fixed rows, so that any position is plain arithmetic. */
export function chipGrid(lines, { width, columns, chipHeight, headingHeight }) {
  const linesIn = groupLines(lines);
  const chipWidth = (width - 2 * BENCH_MARGIN - (columns - 1) * CHIP_GAP) / columns;
  const rowHeight = chipHeight + CHIP_GAP;
  let height = 0;
  const groups = COMPARTMENTS.map((compartment) => {
    const rows = Math.ceil(linesIn[compartment].length / columns);
    const group = {
      compartment,
      lines: linesIn[compartment],
      y: height,
      height: headingHeight + rows * rowHeight,
    };
    height += group.height;
    return group;
  });
  return { groups, width, height, columns, chipWidth, chipHeight, rowHeight, headingHeight };
}

const rowAt = (grid, group, y) => Math.floor((y - group.y - grid.headingHeight) / grid.rowHeight);

/** A group's chips that reach into the span from `top` to `bottom`, as `{ line, x, y }`. */
export function chipsBetween(grid, group, top, bottom) {
  const first = Math.max(0, rowAt(grid, group, top)) * grid.columns;
  const end = Math.max(0, rowAt(grid, group, bottom) + 1) * grid.columns;
  return group.lines.slice(first, end).map((line, offset) => ({
    line,
    x: BENCH_MARGIN + (offset % grid.columns) * (grid.chipWidth + CHIP_GAP),
    y: group.y + grid.headingHeight + Math.floor((first + offset) / grid.columns) * grid.rowHeight,
  }));
}

export function lineAt(grid, { x, y }) {
  const group = grid.groups.findLast((candidate) => candidate.y <= y);
  if (!group) return undefined;
  const column = Math.min(
    Math.max(Math.floor((x * grid.columns) / grid.width), 0),
    grid.columns - 1,
  );
  return group.lines[rowAt(grid, group, y) * grid.columns + column];
}
