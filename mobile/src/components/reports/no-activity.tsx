import ChartColumn from 'lucide-react-native/icons/chart-column';
import { EmptyState } from '@/components/ui/states';

export function NoActivity() {
  return (
    <EmptyState
      icon={ChartColumn}
      title="No activity in this period"
      message="Check-ins, check-outs and releases appear here as they happen. Try a longer period or wider filters."
    />
  );
}
