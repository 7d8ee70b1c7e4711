import { Children, Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

/** Grouped rows on one rounded surface, with a separator between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <View className="overflow-hidden rounded-card bg-surface">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={index}>
          {index > 0 && <View className="mx-3 h-px bg-border opacity-60" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
