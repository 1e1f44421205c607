import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '@/components/ui/icon';
import { ListRow } from '@/components/ui/list-row';
import { useTheme } from '@/hooks/use-theme';

interface SettingsRowProps {
  icon: IconName;
  title: string;
  trailingIcon?: IconName;
  isBusy?: boolean;
  onPress(): void;
}

export function SettingsRow({
  icon,
  title,
  trailingIcon = 'chevron-forward',
  isBusy = false,
  onPress,
}: SettingsRowProps): ReactElement {
  const { colors } = useTheme();
  return (
    <ListRow
      title={title}
      leading={<Icon name={icon} size={22} />}
      trailing={
        isBusy ? (
          <ActivityIndicator aria-hidden color={colors.primary} />
        ) : (
          <Icon name={trailingIcon} size={18} />
        )
      }
      aria-busy={isBusy}
      disabled={isBusy}
      onPress={() => onPress()}
    />
  );
}
