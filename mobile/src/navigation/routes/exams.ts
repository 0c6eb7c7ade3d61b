import { ExamGroupScreen } from '../../screens/exams/ExamGroupScreen';
import { ExamsScreen } from '../../screens/exams/ExamsScreen';

export const examRoutes = {
  Exams: { screen: ExamsScreen, linking: 'exams' },
  ExamGroup: { screen: ExamGroupScreen, linking: 'exams/:examId' },
};
