import type { ComponentProps } from 'react';

import { Banner } from '../feedback/Banner';
import { OptionSheet } from '../overlays/OptionSheet';
import { IconCircle } from '../ui/IconCircle';
import { palette } from '../../theme';
import { useOfflineReason } from './useOfflineReason';

export interface SheetAction {
  label: string;
  description: string;
  icon: ComponentProps<typeof IconCircle>['icon'];
  onPress: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}

interface Props {
  title: string;
  actions: SheetAction[];
  isOpen: boolean;
  onClose: () => void;
}

/** A menu of actions that need the server. Offline, all are disabled, with the reason. */
export function ActionSheet({ actions, ...sheetProps }: Props) {
  const offlineReason = useOfflineReason();
  const options = actions.map((action, index) => ({
    value: index,
    label: action.label,
    description: action.description,
    leading: (
      <IconCircle
        icon={action.icon}
        color={action.isDestructive ? palette.red : palette.green}
        size={40}
      />
    ),
    isDestructive: action.isDestructive,
    isDisabled: offlineReason !== undefined || action.isDisabled,
  }));
  return (
    <OptionSheet
      {...sheetProps}
      options={options}
      onSelect={index => actions[index]?.onPress()}
      footer={
        offlineReason && (
          <Banner tone="neutral" icon="cloud-offline" message={offlineReason} />
        )
      }
    />
  );
}
