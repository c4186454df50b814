import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';

import { Heading } from './Heading';

interface ListGroupProps {
  title?: string;
  /** Draws a rounded outline, in place of full-width rules. */
  isInset?: boolean;
}

export function ListGroup({ title, isInset, children }: PropsWithChildren<ListGroupProps>) {
  return (
    <View>
      {title !== undefined && (
        <Heading variant="caption" font="semibold" color="muted" className="px-5 pb-1.5 pt-4">
          {title}
        </Heading>
      )}
      <View
        className={`border-divider ${isInset ? 'overflow-hidden rounded-card border bg-surface' : 'border-y'}`}
      >
        {Children.map(Children.toArray(children), (child, index) => (
          <View className={`border-divider ${index > 0 ? 'border-t' : ''}`}>{child}</View>
        ))}
      </View>
    </View>
  );
}
