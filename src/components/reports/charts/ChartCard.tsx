import type { ReactNode } from 'react';

import { Card } from '../../common/Card';
import { Text } from '../../common/Text';

export function ChartCard({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Card className="gap-1">
      <Text role="heading" variant="strong">
        {title}
      </Text>
      {children}
    </Card>
  );
}
