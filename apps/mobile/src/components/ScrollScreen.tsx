import type { PropsWithChildren, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Screen } from './Screen';
import { ScreenBody } from './ScreenBody';
import { ScreenFooter } from './ScreenFooter';

interface ScrollScreenProps {
  header?: ReactNode;
  footer?: ReactNode;
  /** Styles the scrolling content. */
  className?: string;
  hasTopInset?: boolean;
}

/** The usual screen. Without a footer, its content scrolls beneath the home indicator. */
export function ScrollScreen({
  header,
  footer,
  className,
  hasTopInset,
  children,
}: PropsWithChildren<ScrollScreenProps>) {
  const { bottom } = useSafeAreaInsets();
  return (
    <Screen hasTopInset={hasTopInset} hasBottomInset={Boolean(footer)}>
      {header}
      <ScreenBody className={className} bottomInset={footer ? 0 : bottom}>
        {children}
      </ScreenBody>
      {footer && <ScreenFooter>{footer}</ScreenFooter>}
    </Screen>
  );
}
