import { Text } from './Text';

export function FieldLabel({ children }: { children: string }) {
  return (
    <Text variant="caption" color="mutedForeground" className="px-1">
      {children}
    </Text>
  );
}
