import { Column, Row } from '@/Components/Common/Stack';
import { StatTile } from '@/Components/Common/StatTile';
import { useIsLargeText } from '@/hooks/useIsLargeText';

/** `stats` holds the props of each `StatTile`. They share a row, or have one each with large text. */
export function StatTiles({ stats }) {
  const rows = useIsLargeText() ? stats.map((stat) => [stat]) : [stats];
  return (
    <Column gap="sm">
      {rows.map((row) => (
        <Row key={row[0].label} gap="sm">
          {row.map((stat) => (
            <StatTile key={stat.label} {...stat} />
          ))}
        </Row>
      ))}
    </Column>
  );
}
