export const imports = {
  invalidCell: '{{field}} “{{value}}”: {{fix}}',
  emptyCell: '{{field}} is empty. {{fix}}',
  columnQuestion: 'Which column holds “{{field}}”?',
  dateOrderQuestion: 'In “{{value}}” on line {{line}}, does the day or the month come first?',
  managerQuestion:
    'Several people match the manager “{{value}}”. Who is meant on line {{line}} and the other lines of that team?',
  sheetNames: {
    people: 'People',
    shifts: 'Shifts',
  },
  templateNames: {
    people: 'people-template',
    shifts: 'shifts-template',
  },
};
