import { groupUpcomingExams, matchesExamSearch } from './examList';

describe('matchesExamSearch', () => {
  const exam = { nameEn: 'CET-4 and CET-6, June', nameZh: '四六级笔试（6月）' };

  it.each(['', ' cet6 ', 'ＣＥＴ－４', 'june cet', '六级', '笔试 (6月)'])(
    'matches "%s"',
    (text) => {
      expect(matchesExamSearch(exam, text)).toBe(true);
    },
  );

  it.each(['cet 8', '口试'])('does not match "%s"', (text) => {
    expect(matchesExamSearch(exam, text)).toBe(false);
  });
});

describe('groupUpcomingExams', () => {
  it('groups by month and omits exams that have ended', () => {
    const exams = ['2027-01-10', '2027-01-11', '2027-01-31', '2028-01-01'].map((date) => ({
      date,
      endDate: null,
    }));

    expect(groupUpcomingExams(exams, '2027-01-11')).toEqual([
      { month: '2027-01-01', exams: [exams[1], exams[2]] },
      { month: '2028-01-01', exams: [exams[3]] },
    ]);
  });
});
