import { Text } from './Text';

interface SectionTitleProps {
  children: string;
}

export function SectionTitle({ children }: SectionTitleProps) {
  return (
    <Text role="heading" strong size="small" tone="muted" className="pt-2">
      {children}
    </Text>
  );
}
