import {Children} from 'react';
import {useLayout} from '../theme/useLayout';
import {Row} from './Row';
import {Stack} from './Stack';

/** Lays a few children out in equal columns. Large text halves `columnCount`. */
export function Grid({columnCount = 2, gap = 'md', children}) {
  const {isLargeText} = useLayout();
  const cellsPerRow = isLargeText ? Math.ceil(columnCount / 2) : columnCount;
  const cells = Children.toArray(children);
  const rowCount = Math.ceil(cells.length / cellsPerRow);

  return (
    <Stack gap={gap}>
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <Row key={rowIndex} gap={gap} align="stretch">
          {Array.from({length: cellsPerRow}, (_cell, columnIndex) => (
            <Stack key={columnIndex} flex={1}>
              {cells[rowIndex * cellsPerRow + columnIndex]}
            </Stack>
          ))}
        </Row>
      ))}
    </Stack>
  );
}
