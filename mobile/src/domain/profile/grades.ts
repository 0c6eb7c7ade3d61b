const GRADES_BY_IDENTITY = {
  primary: ['grade1', 'grade2', 'grade3', 'grade4', 'grade5', 'grade6'],
  middle: ['grade7', 'grade8', 'grade9'],
  high: ['grade10', 'grade11', 'grade12'],
  college: ['year1', 'year2', 'year3', 'year4'],
  graduate: ['master', 'doctoral'],
  working: [],
  other: [],
} as const;

type Identity = keyof typeof GRADES_BY_IDENTITY;
type Grade = (typeof GRADES_BY_IDENTITY)[Identity][number];

export function getGrades(identity: Identity | null): readonly Grade[] {
  return identity ? GRADES_BY_IDENTITY[identity] : [];
}
