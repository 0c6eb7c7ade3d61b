import { AdminCategoriesScreen } from '../../screens/admin/AdminCategoriesScreen';
import { AdminExamsScreen } from '../../screens/admin/AdminExamsScreen';
import { AdminQuotesScreen } from '../../screens/admin/AdminQuotesScreen';
import { AdminReportsScreen } from '../../screens/admin/AdminReportsScreen';
import { AdminScreen } from '../../screens/admin/AdminScreen';
import { AdminSuspensionsScreen } from '../../screens/admin/AdminSuspensionsScreen';
import { AdminWallpapersScreen } from '../../screens/admin/AdminWallpapersScreen';

export const adminRoutes = {
  Admin: { screen: AdminScreen, linking: 'admin' },
  AdminReports: { screen: AdminReportsScreen, linking: 'admin/reports' },
  AdminSuspensions: { screen: AdminSuspensionsScreen, linking: 'admin/suspensions' },
  AdminExams: { screen: AdminExamsScreen, linking: 'admin/exams' },
  AdminQuotes: { screen: AdminQuotesScreen, linking: 'admin/quotes' },
  AdminWallpapers: { screen: AdminWallpapersScreen, linking: 'admin/wallpapers' },
  AdminCategories: { screen: AdminCategoriesScreen, linking: 'admin/categories' },
};
