import { adminScreen } from '@/components/shell/admin-screen';

export default adminScreen('ReportsScreen');
