import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { AppText, Column, TitledSection, type SectionTitle } from '../../../shared/components';

interface Props extends ComponentProps<typeof SectionTitle> {
  text: string;
  children?: ReactNode;
}

/** A section with a short explanation above its buttons. */
export function ExplainedAction({ text, children, ...title }: Props): ReactElement {
  return (
    <TitledSection {...title}>
      <Column gap="md" padding="md">
        <AppText color="textOnTrack">{text}</AppText>
        {children}
      </Column>
    </TitledSection>
  );
}
