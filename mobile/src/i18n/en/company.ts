export const company = {
  saved: 'Changes saved',
  sections: {
    organization: 'Organization',
    clocking: 'Clocking',
    modules: 'Modules',
    setup: 'Setup',
    records: 'Alerts and privacy',
  },
  links: {
    people: {
      title: 'People',
      hint: 'Roles, managers and leavers',
    },
    teams: {
      title: 'Teams',
      hint: 'Who reports to whom',
    },
    invites: {
      title: 'Invitations',
      hint: 'Who has not joined yet',
    },
    importPeople: {
      title: 'Import people',
      hint: 'From an Excel or CSV file',
    },
    roster: {
      title: 'Roster',
      hint: 'Plan everyone’s shifts',
    },
    importRoster: {
      title: 'Import a roster',
      hint: 'Shifts from an Excel or CSV file',
    },
    holidays: {
      title: 'Holidays',
      hint: 'Public holidays and days closed',
    },
    vacation: {
      title: 'Vacation',
      hint: 'Yearly allowance and working days',
    },
    insurance: {
      title: 'Insurance policies',
      hint: 'Each person’s coverage',
    },
    projects: {
      title: 'Project allocations',
      hint: 'Who works on what',
    },
    audit: {
      title: 'Audit trail',
      hint: 'Who changed what, and when',
    },
  },
  details: {
    title: 'Company details',
    timezoneHint: 'Applies from now on. Existing clocks and shifts keep their time zone.',
    currency: 'Currency',
    currencyHint: 'The default for new expenses and allowances.',
  },
  photoRequired: {
    title: 'Require a photo',
    hint: 'A selfie with every clock',
  },
  locationRequired: {
    title: 'Require location',
    onHint: 'A clock without it is blocked',
    offHint: 'Off: a clock without it is flagged, not blocked',
  },
  modules: {
    disable: 'Turn off',
    disableTitle: 'Turn off {{module}}?',
    dataKept: 'Nothing is deleted. It all returns when you turn this on again.',
    hints: {
      clock: 'Clocks and attendance',
      requests: 'Absences, vacation and justifications',
      expenses: 'Expenses and allowances',
      schedule: 'Shifts and rosters',
      insurance: 'Policies and their expiry',
      projects: 'Allocations to projects',
      documents: 'Employee files and their expiry',
    },
    effects: {
      clock:
        'Nobody can clock, not even people who are clocked in now. Corrections and inconsistencies are frozen, and attendance is no longer checked.',
      requests:
        'Absences, vacation and justifications cannot be sent, decided or withdrawn, including those now pending. Vacation alerts stop.',
      expenses:
        'Expenses and allowances cannot be sent, decided or withdrawn, including those now pending.',
      schedule:
        'Shifts are hidden and cannot be changed. Nobody is flagged for arriving late, leaving early or not showing up.',
      insurance:
        'Policies are hidden from everyone and cannot be changed. Their expiry alerts stop.',
      projects: 'Allocations are hidden from everyone and cannot be changed.',
      documents:
        'Documents are hidden from everyone and cannot be uploaded or changed. Their expiry alerts stop.',
    },
  },
  alertLeadDays: {
    title: 'Early alerts',
    message:
      'People are alerted before a document or policy expires, and before a vacation starts.',
    label: 'Days ahead',
    hint: 'An expiry is also alerted on the day.',
    summary_one: '{{count}} day before an expiry or vacation',
    summary_other: '{{count}} days before an expiry or vacation',
    none: 'Only on the day',
  },
  retentionDays: {
    title: 'Erase selfies and locations',
    message: 'Clock times and hours are always kept.',
    warning:
      'Erasing cannot be undone. It also applies to the selfies and locations already stored.',
    label: 'Days to keep them',
    hint: 'Leave empty to never erase them.',
    summary_one: 'After {{count}} day',
    summary_other: 'After {{count}} days',
    none: 'Never',
  },
  guide: {
    title: 'Set up your company',
    team: 'Create a team',
    teamHint: 'Its people report to its manager',
    teamCount_one: '{{count}} team created',
    teamCount_other: '{{count}} teams created',
    inviteHint: 'They get a code by e-mail',
    import: 'Or import everyone at once',
  },
  people: {
    status: 'Status',
    allRoles: 'All roles',
    filters: {
      active: 'Active',
      invited: 'Not joined yet',
      inactive: 'Deactivated',
    },
  },
  member: {
    edit: 'Edit person',
    name: 'Name',
    emailHint: 'The invitation works only for this address.',
    role: 'Role',
    roleHints: {
      employee: 'Sees only their own records.',
      manager: 'Also sees and decides for the people who report to them.',
      admin: 'Sees everyone, and changes the company’s settings.',
    },
    noTeam: 'No team',
    followTeam: 'Follow the team’s manager',
    teamManager: 'Team manager',
    employeeNumberHint: 'Shown in payroll exports.',
    inactive: 'Deactivated',
    notJoined: 'Not joined',
    joinedOn: 'Joined',
    leftOn: 'Left',
    records: 'Records',
  },
  deactivation: {
    action: 'Deactivate',
    title: 'Deactivate {{name}}?',
    message: 'They are signed out at once and lose access. Their history stays.',
    shiftWarning: 'Their future shifts are deleted for good.',
    successorTitle: 'Who takes over?',
    successorMessage: 'People report to {{name}}. Choose who manages them from now on.',
    successor: 'New manager',
    done: '{{name}} was deactivated',
  },
  reactivation: {
    action: 'Reactivate',
    title: 'Reactivate {{name}}?',
    message:
      'They get access again, with the {{role}} role. If they have no account, they get a new invitation.',
    done: '{{name}} can sign in again',
  },
  invites: {
    new: 'Invite someone',
    send: 'Send invitation',
    sent: 'Invitation on its way to {{email}}',
    validUntil: 'Works once, until {{date}}',
    share: 'Share invitation',
    copy: 'Copy invitation',
    copied: 'Invitation copied',
    shareMessage:
      'Join {{companyName}} on Shiftlark. Open the app or {{appUrl}} and sign in as {{email}}. Then enter the invite code {{code}}. It works until {{date}}.',
    resend: 'Resend',
    revoke: 'Revoke',
    revokeTitle: 'Revoke this invitation?',
    revokeMessage: 'The code stops working, and {{name}} is deactivated.',
    revoked: 'Invitation revoked',
    expired: 'Expired',
    expiredMessage: 'This invitation has expired. Resend it so that they can join.',
    accountDeleted: 'This person deleted their account. Invite them again, or deactivate them.',
    emptyTitle: 'No open invitations',
    emptyHint: 'People you invite are listed here until they join.',
  },
  teams: {
    new: 'New team',
    edit: 'Edit team',
    name: 'Team name',
    created: 'Team created',
    noManager: 'No manager',
    managerHint: 'With no manager, requests and alerts go to the admins.',
    noManagerHint: 'Choose one, or invite a manager into this team',
    emptyTitle: 'No teams yet',
    emptyHint: 'A team’s manager approves its requests and follows its attendance.',
    noMembersTitle: 'Nobody here yet',
    noMembersHint: 'Invite someone new, or add someone who is already in the company.',
    add: 'Add existing',
    addTitle: 'Move to {{team}}',
    added: '{{name}} is now in {{team}}',
    invite: 'Invite',
    delete: 'Delete team',
    deleteTitle: 'Delete {{team}}?',
    deleteMessage:
      'Its people stay in the company, without a team. Those who followed its manager report to the admins.',
    deleted: 'Team deleted',
  },
};
