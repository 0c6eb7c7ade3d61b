import type { SliceColor } from '../domain/statistics/todoSlices';
import { otherChartColor, todoColors } from './palette';

export const sliceColors: Record<SliceColor, string> = {
  ...todoColors,
  noTodo: otherChartColor,
  remainder: '#74748A',
};
