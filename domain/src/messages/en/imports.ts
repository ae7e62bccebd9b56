export const imports = {
  errors: {
    import_unreadable: 'This file cannot be read. Save it as CSV or XLSX, without a password.',
    import_invalid_quotes:
      'Line {{line}} has a quotation mark that is misplaced or not closed. Fix it or remove it.',
    import_no_rows: 'This file has no rows to import. Add them under the headings.',
    import_too_many_rows: 'This file has more than {{maximum}} rows. Split it into smaller files.',
    import_too_many_columns:
      'This file has more than {{maximum}} columns. Delete those you do not need.',
    import_unpacked_too_large:
      'This file takes more than {{maximum}} MB once opened. Copy the rows to import into a new file.',
    import_has_errors: 'Nothing was saved. Line {{line}}: {{error}}',
    import_has_questions: 'Nothing was saved. {{question}}',
    import_outdated:
      'Nothing was saved, because the schedule has just changed. Check the file again.',
    import_value_missing: 'Fill it in, or delete the line.',
    import_formula_error: 'The formula in this cell failed. Type the value instead.',
    import_email_repeated:
      'Line {{line}} has the same address. Give each person their own, or delete one line.',
    import_role_unknown: 'Use Employee, Manager or Admin.',
    import_manager_unknown:
      'Nobody in the file or the company matches. Use their e-mail, employee number or full name.',
    import_number_rounded:
      'The spreadsheet shortened this number. Format the column as text and type it again.',
    import_person_left:
      'This person has left the company. Reactivate them first, or delete the line.',
    import_person_unknown:
      'Nobody in the company matches. Check the spelling, or add this person first.',
    import_person_ambiguous: 'Several people match. Add a column with their e-mail.',
    import_date_invalid:
      'Write a real date like 2027-04-25, or with the day and month in the same order as the other lines.',
    import_time_invalid: 'Write a time like 09:00 or 17:30.',
    import_break_invalid: 'Write the length with its unit, like 30 min or 1 h.',
    import_day_off: 'Delete the line if this is a day off. For a 24-hour shift, write 24:00.',
    import_end_date_invalid:
      'A shift ends within 24 hours of its start. Write one line for each shift.',
    import_overlaps_line:
      'This shift overlaps the one on line {{line}}. Change or delete one of them.',
    import_overlaps_roster:
      'This person already has a shift on {{date}}, {{start}}–{{end}}. Change this line, or delete that shift first.',
  },
  terms: {
    importFields: {
      displayName: 'Name',
      firstName: 'First name',
      lastName: 'Last name',
      email: 'E-mail',
      role: 'Role',
      team: 'Team',
      manager: 'Manager',
      employeeNumber: 'Employee number',
      date: 'Date',
      start: 'Start',
      end: 'End',
      endDate: 'End date',
      breakMinutes: 'Break (minutes)',
    },
  },
};
