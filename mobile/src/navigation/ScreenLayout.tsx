import type { ReactNode } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { Deferred } from '../components/Deferred';
import { ScreenSkeleton } from '../components/layout/Screen';
import { HueContext } from '../theme/theme';
import type { NamedScreen } from './available-screens';
import { MountLimit } from './MountLimit';

/** Surrounds every tab and stack screen. */
export function ScreenLayout({
  screen,
  children,
}: {
  screen: NamedScreen;
  children: ReactNode;
}): ReactNode {
  // Home draws its clock card at once, and defers the rest itself.
  const isDeferred = screen.name !== 'Home';
  return (
    <HueContext value={screen.hue}>
      <MountLimit>
        <CrashBoundary isScreen>
          {isDeferred ? <Deferred fallback={<ScreenSkeleton />}>{children}</Deferred> : children}
        </CrashBoundary>
      </MountLimit>
    </HueContext>
  );
}
