export { AdminLayout } from './admin-layout';
export { AdminTabs } from './admin-tabs';
