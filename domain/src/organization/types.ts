import type { ErrorCode } from '../messages/catalog';
import type { Member, MemberChange, MemberInput } from '../schemas/members';
import type { NewTeam, Team, TeamChange } from '../schemas/teams';

export type OrganizationMember = Omit<
  Member,
  'companyId' | 'teamName' | 'managerName' | 'joinedAt' | 'leftAt'
>;
export type OrganizationTeam = Pick<Team, 'id' | 'name' | 'managerId'>;

/** The members and teams of one company. */
export interface Organization {
  members: readonly OrganizationMember[];
  teams: readonly OrganizationTeam[];
}

/** An `Organization` keyed by id. */
export interface OrganizationIndex {
  members: Map<string, OrganizationMember>;
  teams: Map<string, OrganizationTeam>;
}

export interface MemberUpdate extends MemberChange {
  id: string;
  /** Null unlinks the member's account. */
  authUserId?: null;
}

/** The caller generates the ids of new records, so that they can refer to each other in any order. */
export interface OrganizationChange {
  newTeams?: readonly (NewTeam & { id: string })[];
  teamUpdates?: readonly (TeamChange & { id: string })[];
  deletedTeamIds?: readonly string[];
  newMembers?: readonly (MemberInput & { id: string })[];
  memberUpdates?: readonly MemberUpdate[];
}

/** A rule that a change violates. */
export interface OrganizationIssue {
  /** The member or team whose change is the cause. */
  id: string;
  field: keyof OrganizationMember | keyof OrganizationTeam;
  code: ErrorCode;
}

/** `before` is undefined for a new record. */
export interface Revision<Entity> {
  before: Entity | undefined;
  after: Entity;
}

/** The records that a change affects, directly or not. It may be saved only if `issues` is empty. */
export interface OrganizationPlan {
  members: Revision<OrganizationMember>[];
  teams: Revision<OrganizationTeam>[];
  deletedTeams: OrganizationTeam[];
  issues: OrganizationIssue[];
}
