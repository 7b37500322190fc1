import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { useLayout } from '../use-layout';

interface Props {
  /** Given while one room is shown. */
  onBack?: () => void;
  onExport: () => void;
  isExporting: boolean;
  /** The filters' chips. */
  children: ReactNode;
}

const ROUND = 'border border-line bg-card';

export function Toolbar({ onBack, onExport, isExporting, children }: Props) {
  const ExportButton = useLayout().isPhone ? IconButton : Chip;
  return (
    <View className="flex-row items-start gap-2">
      {onBack && (
        <IconButton icon={ArrowLeft} label="Back to all rooms" className={ROUND} onPress={onBack} />
      )}
      <View className="shrink grow flex-row flex-wrap gap-2">{children}</View>
      <ExportButton
        icon={isExporting ? Hourglass : Download}
        label={isExporting ? 'Exporting' : 'Export CSV'}
        aria-busy={isExporting}
        className={ROUND}
        onPress={onExport}
      />
    </View>
  );
}
