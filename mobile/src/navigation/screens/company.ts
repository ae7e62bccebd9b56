import { CompanyDetailsScreen } from '../../screens/company/CompanyDetailsScreen';
import { CompanySettingsScreen } from '../../screens/company/CompanySettingsScreen';
import { EditMemberScreen } from '../../screens/company/EditMemberScreen';
import { InvitesScreen } from '../../screens/company/InvitesScreen';
import { MemberDetailScreen } from '../../screens/company/MemberDetailScreen';
import { NewInviteScreen } from '../../screens/company/NewInviteScreen';
import { PeopleScreen } from '../../screens/company/PeopleScreen';
import { TeamDetailScreen } from '../../screens/company/TeamDetailScreen';
import { TeamsScreen } from '../../screens/company/TeamsScreen';
import type { ScreenDefinitions } from '../screen-definition';

export type CompanyScreenParams = {
  CompanySettings: undefined;
  CompanyDetails: undefined;
  People: undefined;
  MemberDetail: { id: string };
  EditMember: { id: string };
  Teams: undefined;
  TeamDetail: { id: string };
  Invites: undefined;
  NewInvite: { teamId?: string } | undefined;
};

const ADMIN_SCREEN = { hue: 'brand', role: 'admin' } as const;

export const companyScreens: ScreenDefinitions<CompanyScreenParams> = {
  CompanySettings: { ...ADMIN_SCREEN, getComponent: () => CompanySettingsScreen, path: 'company' },
  CompanyDetails: {
    ...ADMIN_SCREEN,
    getComponent: () => CompanyDetailsScreen,
    path: 'company/details',
  },
  People: { ...ADMIN_SCREEN, getComponent: () => PeopleScreen, path: 'people' },
  MemberDetail: { ...ADMIN_SCREEN, getComponent: () => MemberDetailScreen, path: 'people/:id' },
  EditMember: { ...ADMIN_SCREEN, getComponent: () => EditMemberScreen, path: 'people/:id/edit' },
  Teams: { ...ADMIN_SCREEN, getComponent: () => TeamsScreen, path: 'teams' },
  TeamDetail: { ...ADMIN_SCREEN, getComponent: () => TeamDetailScreen, path: 'teams/:id' },
  Invites: { ...ADMIN_SCREEN, getComponent: () => InvitesScreen, path: 'invites' },
  NewInvite: { ...ADMIN_SCREEN, getComponent: () => NewInviteScreen, path: 'invites/new' },
};
