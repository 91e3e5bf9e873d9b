import { COMPARTMENTS } from '@/src/engine/compartments';
import { groupLines, massOf } from '@/src/engine/load';
import { summaryOf } from '@/src/engine/weights';
import { formatPercent } from './figures';
import { COMPARTMENT_NAME, WEIGHT_CLASS_NAME } from './labels';
import { nameWithQuantity } from './sentences';
import { formatGrams, formatTotal } from './units';

const describe = (line) =>
  `- ${nameWithQuantity(line)}: ${formatGrams(line.mass)}${line.item.consumable ? ' (consumable)' : ''}`;

export function manifestText({ pack, lines, settings }) {
  const { total, base, weightClass, score } = summaryOf(lines, settings);
  const groups = groupLines(lines);
  return [
    pack.name,
    `Total: ${formatTotal(total, settings.unitMode)}`,
    `Base weight: ${formatTotal(base, settings.unitMode)}`,
    `Class: ${WEIGHT_CLASS_NAME[weightClass]}`,
    `Balance score: ${formatPercent(score)}`,
    ...COMPARTMENTS.filter((compartment) => groups[compartment].length > 0).flatMap(
      (compartment) => [
        '',
        `${COMPARTMENT_NAME[compartment]}: ${formatTotal(massOf(groups[compartment]), settings.unitMode)}`,
        ...groups[compartment].map(describe),
      ],
    ),
    '',
  ].join('\n');
}
