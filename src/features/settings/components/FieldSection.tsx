import type { ComponentProps, ReactElement } from 'react';
import { Column, TitledSection } from '../../../shared/components';

export function FieldSection({
  children,
  ...section
}: ComponentProps<typeof TitledSection>): ReactElement {
  return (
    <TitledSection {...section}>
      <Column gap="md" padding="md">
        {children}
      </Column>
    </TitledSection>
  );
}
