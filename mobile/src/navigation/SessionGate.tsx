import { useMemo, type ReactNode } from 'react';
import { CrashBoundary } from '../components/CrashBoundary';
import { useClockSync } from '../hooks/useClockSync';
import { MembershipContext } from '../hooks/useMembership';
import { useProfileSync } from '../hooks/useProfileSync';
import { useRealtime } from '../hooks/useRealtime';
import { JoinCompanyScreen } from '../screens/auth/JoinCompanyScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { Profile } from '@shiftlark/domain/schemas/account';
import { useAppSelector } from '../store/hooks';
import { selectProfile, selectToken } from '../store/session';
import { MemberNavigator } from './MemberNavigator';

function SignedInApp({
  token,
  profile: { email, member, company },
  children,
}: {
  token: string;
  profile: Profile;
  children: ReactNode;
}): ReactNode {
  useRealtime(token);
  useProfileSync();
  useClockSync(member?.id);
  const membership = useMemo(() => member && company && { member, company }, [member, company]);

  if (!membership) return <JoinCompanyScreen email={email} />;
  return (
    <MembershipContext key={membership.member.id} value={membership}>
      {/* Keeps `useClockSync` mounted after a render error. */}
      <CrashBoundary>
        <MemberNavigator>{children}</MemberNavigator>
      </CrashBoundary>
    </MembershipContext>
  );
}

/** Shows Sign in, Join Company or the member's screens. `children` are mounted for a member only. */
export function SessionGate({ children }: { children?: ReactNode }): ReactNode {
  const token = useAppSelector(selectToken);
  const profile = useAppSelector(selectProfile);
  if (!token || !profile) return <SignInScreen />;
  return (
    <SignedInApp token={token} profile={profile}>
      {children}
    </SignedInApp>
  );
}
